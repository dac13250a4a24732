import { Picture } from '@shopify/react-native-skia';
import type { ReactElement } from 'react';
import { type DerivedValue, useDerivedValue } from 'react-native-reanimated';
import type { PlacedItem } from '../../../data/placements';
import type { Pose } from '../../../domain/placement';
import { recordSprites, type SpritesByPath } from '../rendering/sprites';

interface ToyLayersProps {
  placements: DerivedValue<PlacedItem[]>;
  selectedId: DerivedValue<string | null>;
  gesturePose: DerivedValue<Pose | null>;
  sprites: SpritesByPath;
}

/** Splits the toys around the selected one, so that a frame of a gesture records only that toy. */
export function ToyLayers({
  placements,
  selectedId,
  gesturePose,
  sprites,
}: ToyLayersProps): ReactElement {
  const layers = useDerivedValue(() => {
    const rows = placements.get();
    const index = rows.findIndex((row) => row.id === selectedId.get());
    if (index === -1) return { back: rows, selected: [], front: [] };
    return {
      back: rows.slice(0, index),
      selected: rows.slice(index, index + 1),
      front: rows.slice(index + 1),
    };
  });
  const backPicture = useDerivedValue(() => recordSprites(layers.get().back, sprites));
  const frontPicture = useDerivedValue(() => recordSprites(layers.get().front, sprites));
  const selectedPicture = useDerivedValue(() => {
    const rows = layers.get().selected.map((row) => ({ ...row, ...gesturePose.get() }));
    return recordSprites(rows, sprites);
  });

  return (
    <>
      <Picture picture={backPicture} />
      <Picture picture={selectedPicture} />
      <Picture picture={frontPicture} />
    </>
  );
}
