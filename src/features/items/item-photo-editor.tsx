import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { listItemPhotoPaths } from '../../data/item-photos';
import type { AppError } from '../../domain/errors';
import type { SourcePhoto } from '../../services';
import { AppButton } from '../../ui/components/buttons';
import { Photo } from '../../ui/components/photo';
import { SourcePreview } from '../../ui/components/source-preview';
import { Field } from '../../ui/forms/field';
import { PhotoField } from '../../ui/forms/photo-field';
import { PhotoOptions } from '../../ui/forms/photo-options';
import { useRead } from '../../ui/queries';
import { layout } from '../../ui/theme';

export interface PhotoEdit {
  /** The path of one of the item's photos, or a newly picked photo. */
  photo: string | SourcePhoto;
  quarterTurns: number;
}

interface ItemPhotoEditorProps {
  itemId: string;
  edit: PhotoEdit;
  sourceError: AppError | null;
  onChange(edit: PhotoEdit): void;
}

export function ItemPhotoEditor({
  itemId,
  edit,
  sourceError,
  onChange,
}: ItemPhotoEditorProps): ReactElement {
  const { t } = useTranslation();
  const { photo, quarterTurns } = edit;
  const photoPaths = useRead(['itemPhotos', itemId], (db) => listItemPhotoPaths(db, itemId)) ?? [];
  const options = photoPaths.map((photoPath, index) => ({
    id: photoPath,
    image: <Photo photoPath={photoPath} style={layout.fill} />,
    label: t('items.photoOption', { number: index + 1 }),
  }));
  const isStored = typeof photo === 'string';
  const previewStyle = { flex: 1, transform: [{ rotate: `${quarterTurns * 90}deg` }] };
  const selectPhoto = (selected: PhotoEdit['photo']): void =>
    onChange({ photo: selected, quarterTurns: 0 });

  return (
    <>
      <PhotoField
        preview={
          isStored ? (
            <Photo photoPath={photo} style={previewStyle} />
          ) : (
            <SourcePreview source={photo} style={previewStyle} />
          )
        }
        sourceError={sourceError}
        onReplace={selectPhoto}
      >
        <AppButton
          icon="rotate-right"
          onPress={() => onChange({ photo, quarterTurns: (quarterTurns + 1) % 4 })}
        >
          {t('items.rotate')}
        </AppButton>
      </PhotoField>
      {(options.length > 1 || !isStored) && (
        <Field label={t('items.mainPhoto')}>
          <PhotoOptions
            options={options}
            selectedId={isStored ? photo : null}
            onSelect={selectPhoto}
          />
        </Field>
      )}
    </>
  );
}
