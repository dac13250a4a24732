import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { setShelfBackground } from '../../../data/shelves';
import { type StagedPhoto, stagePhoto } from '../../../data/staging';
import type { ShelfBackground } from '../../../domain/shelf-layout';
import { PRESET_KEYS } from '../../../domain/shelf-presets';
import { useStore } from '../../../ui/contexts';
import { usePhotoSources } from '../../../ui/hooks/use-photo-sources';

interface BackgroundOption {
  background: ShelfBackground;
  label: string;
}

export interface BackgroundChoice {
  /** The user's photo, if there is one, and then the presets. */
  options: BackgroundOption[];
  selectedOption: BackgroundOption;
  /** Ignores an `index` outside `options`. */
  selectOption(index: number): void;
  /** Rejects, keeping the previous choice, when the photo cannot be read or written. */
  choosePhoto(): Promise<void>;
  saveChoice(): Promise<void>;
}

const PRESETS = PRESET_KEYS.map((ref): ShelfBackground => ({ kind: 'preset', ref }));

/** Nothing changes until `saveChoice`. Unmounting deletes every picked photo that was not saved. */
export function useBackgroundChoice(shelfId: string, stored: ShelfBackground): BackgroundChoice {
  const { t } = useTranslation();
  const store = useStore();
  const { pickPhoto } = usePhotoSources();
  const [selectedRef, setSelectedRef] = useState(stored.ref);
  const [photoBackground, setPhotoBackground] = useState(stored.kind === 'photo' ? stored : null);
  const [pickedPhoto, setPickedPhoto] = useState<StagedPhoto | null>(null);
  const stagedPhotos = useRef<StagedPhoto[]>([]);

  useEffect(() => {
    const photos = stagedPhotos.current;
    return () => photos.forEach((photo) => void photo.release());
  }, []);

  const options = [...(photoBackground ? [photoBackground] : []), ...PRESETS].map((background) => ({
    background,
    label: background.kind === 'photo' ? t('shelves.myPhoto') : t(`presets.${background.ref}`),
  }));
  const selectedOption = options.find((option) => option.background.ref === selectedRef)!;

  return {
    options,
    selectedOption,
    selectOption: (index) => setSelectedRef(options[index]?.background.ref ?? selectedRef),
    async choosePhoto() {
      const source = await pickPhoto();
      if (!source) return;
      const photo = stagePhoto(store, source);
      stagedPhotos.current.push(photo);
      const photoPath = await photo.resolvePath();
      setPickedPhoto(photo);
      setPhotoBackground({ kind: 'photo', ref: photoPath });
      setSelectedRef(photoPath);
    },
    async saveChoice() {
      const { kind, ref } = selectedOption.background;
      const replacement = kind === 'preset' ? ref : pickedPhoto;
      if (replacement && ref !== stored.ref) await setShelfBackground(store, shelfId, replacement);
    },
  };
}
