import { type ReactElement, useCallback, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { useAnimatedReaction, useDerivedValue, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import type { ShelfScene } from '../../../data/placements';
import { type Pose, setPose, SHELF_SIZE } from '../../../domain/placement';
import { DEFAULT_SHAPE } from '../../../domain/toy-shape';
import type { Point } from '../../../services';
import { ShelfCanvas } from '../rendering/shelf-canvas';
import { useSprites } from '../rendering/use-shelf-images';
import { PlacementTarget } from './placement-target';
import { SelectionOverlay } from './selection-overlay';
import type { Toy } from './touch-geometry';
import { ToyLayers } from './toy-layers';
import type { EditPlacements } from './use-placement-editor';
import { useShelfGesture } from './use-shelf-gesture';

interface EditorCanvasProps extends ShelfScene {
  width: number;
  editPlacements: EditPlacements;
  onSelectionChange(id: string | null): void;
  onMoveStart(): void;
  onLongPress(position: Point): void;
}

export function EditorCanvas({
  background,
  placements,
  width,
  editPlacements,
  onSelectionChange,
  onMoveStart,
  onLongPress,
}: EditorCanvasProps): ReactElement {
  const pointsPerUnit = width / SHELF_SIZE.width;
  const sprites = useSprites(placements);
  const isLoading = placements.some((row) => !sprites[row.photoPath]);
  // The UI thread's copy. A gesture updates it first, so a dropped toy never waits for React.
  const sharedPlacements = useSharedValue(placements);
  const selectedId = useSharedValue<string | null>(null);
  const gesturePose = useSharedValue<Pose | null>(null);
  const toys = useDerivedValue<Toy[]>(() =>
    sharedPlacements
      .get()
      .map((row) => ({ ...row, shape: sprites[row.photoPath]?.shape ?? DEFAULT_SHAPE })),
  );
  const selectedToy = useDerivedValue(
    () => toys.get().find((toy) => toy.id === selectedId.get()) ?? null,
  );
  const selectPlacement = useCallback((id: string) => selectedId.set(id), [selectedId]);

  useEffect(() => sharedPlacements.set(placements), [sharedPlacements, placements]);
  useAnimatedReaction(
    () => selectedId.get(),
    (id) => scheduleOnRN(onSelectionChange, id),
  );

  // Saves a gesture that is still in progress when the screen closes.
  useEffect(
    () => () => {
      const id = selectedId.get();
      const pose = gesturePose.get();
      if (id !== null && pose) editPlacements((rows) => setPose(rows, id, pose));
    },
    [selectedId, gesturePose, editPlacements],
  );

  const gesture = useShelfGesture({
    placements: sharedPlacements,
    toys,
    selectedId,
    gesturePose,
    pointsPerUnit,
    onMoveStart,
    onPoseChange: (id, pose) => editPlacements((rows) => setPose(rows, id, pose)),
    onLongPress,
  });

  return (
    <>
      <ShelfCanvas background={background} width={width}>
        <ToyLayers
          placements={sharedPlacements}
          selectedId={selectedId}
          gesturePose={gesturePose}
          sprites={sprites}
        />
      </ShelfCanvas>
      <GestureDetector gesture={gesture}>
        <View
          testID="placements"
          aria-busy={isLoading}
          collapsable={false}
          style={StyleSheet.absoluteFill}
        >
          {placements.map((placement) => (
            <PlacementTarget
              key={placement.id}
              placement={placement}
              shape={sprites[placement.photoPath]?.shape ?? DEFAULT_SHAPE}
              pointsPerUnit={pointsPerUnit}
              editPlacements={editPlacements}
              onSelect={selectPlacement}
            />
          ))}
        </View>
      </GestureDetector>
      <SelectionOverlay
        selectedToy={selectedToy}
        gesturePose={gesturePose}
        pointsPerUnit={pointsPerUnit}
      />
    </>
  );
}
