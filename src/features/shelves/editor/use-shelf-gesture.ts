import { type ComposedGesture, Gesture, type TouchData } from 'react-native-gesture-handler';
import { type DerivedValue, type SharedValue, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import type { PlacedItem } from '../../../data/placements';
import { type Pose, setPose } from '../../../domain/placement';
import { findToyAt } from '../../../domain/toy-shape';
import type { Point } from '../../../services';
import { MIN_TOUCH_TARGET } from '../../../ui/theme';
import {
  type GestureOrigin,
  getDistance,
  getGesturePose,
  getHandlePosition,
  getMidpoint,
  type Pointer,
  type Toy,
} from './touch-geometry';

interface ShelfGestureOptions {
  placements: SharedValue<PlacedItem[]>;
  toys: DerivedValue<Toy[]>;
  selectedId: SharedValue<string | null>;
  /** The selected toy's pose while a gesture moves it; else null. */
  gesturePose: SharedValue<Pose | null>;
  pointsPerUnit: number;
  /** Called when a toy starts to move, which it also can after a long press. */
  onMoveStart(): void;
  /** Called when a gesture that moved a toy ends or is cancelled. */
  onPoseChange(id: string, pose: Pose): void;
  /** `position` is in points from the top left corner of the canvas. */
  onLongPress(position: Point): void;
}

/** A pointer that moves fewer points than this is a tap or a long press. */
const TOUCH_SLOP = 6;
const MAX_POINTERS = 2;

/**
 * Tracks raw pointers instead of composing Pan, Pinch and Rotation. Those discard the movement that
 * precedes their activation, which would let a toy slip from under the finger.
 */
export function useShelfGesture({
  placements,
  toys,
  selectedId,
  gesturePose,
  pointsPerUnit,
  onMoveStart,
  onPoseChange,
  onLongPress,
}: ShelfGestureOptions): ComposedGesture {
  const pointers = useSharedValue<Pointer[]>([]);
  const origin = useSharedValue<GestureOrigin | null>(null);
  const targetSize = MIN_TOUCH_TARGET / pointsPerUnit;

  function toPointer({ id, x, y }: TouchData): Pointer {
    'worklet';
    return { id, x: x / pointsPerUnit, y: y / pointsPerUnit };
  }

  function findTarget([first, second]: Pointer[]): Omit<GestureOrigin, 'pointers'> | null {
    'worklet';
    if (!first) return null;
    const selectedToy = toys.get().find((toy) => toy.id === selectedId.get());
    const handle = selectedToy && getHandlePosition(selectedToy, selectedToy, targetSize);
    if (handle && getDistance(handle, first) <= targetSize / 2) {
      return { toy: selectedToy, target: 'handle' };
    }
    const touchedToy = findToyAt(toys.get(), first, targetSize);
    if (touchedToy) return { toy: touchedToy, target: 'toy' };
    if (!second) return null;
    const pinchedToy =
      findToyAt(toys.get(), second, targetSize) ??
      findToyAt(toys.get(), getMidpoint(first, second), targetSize) ??
      selectedToy;
    return pinchedToy ? { toy: pinchedToy, target: 'background' } : null;
  }

  /** Restarts from the current pose, so that a pointer touching down or lifting moves nothing. */
  function setPointers(nextPointers: Pointer[]): void {
    'worklet';
    pointers.set(nextPointers);
    const current = origin.get() ?? findTarget(nextPointers);
    if (!current) return;
    const toy = { ...current.toy, ...gesturePose.get() };
    origin.set({ toy, target: current.target, pointers: nextPointers });
    selectedId.set(toy.id);
  }

  function movePointers(touches: TouchData[]): void {
    'worklet';
    const moved = touches.map(toPointer);
    const current = pointers
      .get()
      .map((pointer) => moved.find(({ id }) => id === pointer.id) ?? pointer);
    pointers.set(current);
    const start = origin.get();
    if (!start || current.length === 0) return;
    const exceedsSlop = start.pointers.some(
      (pointer, index) => getDistance(pointer, current[index]!) * pointsPerUnit > TOUCH_SLOP,
    );
    if (exceedsSlop || gesturePose.get()) gesturePose.set(getGesturePose(start, current));
  }

  function finishGesture(): void {
    'worklet';
    const toy = origin.get()?.toy;
    const pose = gesturePose.get();
    if (toy && pose) {
      placements.set(setPose(placements.get(), toy.id, pose));
      scheduleOnRN(onPoseChange, toy.id, pose);
    }
    gesturePose.set(null);
    origin.set(null);
    pointers.set([]);
  }

  const manipulation = Gesture.Manual()
    .onTouchesDown(({ changedTouches }) => {
      setPointers([...pointers.get(), ...changedTouches.map(toPointer)].slice(0, MAX_POINTERS));
    })
    .onTouchesMove(({ changedTouches }, manager) => {
      const wasActive = gesturePose.get() !== null;
      movePointers(changedTouches);
      if (wasActive || !gesturePose.get()) return;
      manager.activate();
      scheduleOnRN(onMoveStart);
    })
    .onTouchesUp(({ changedTouches }, manager) => {
      setPointers(
        pointers.get().filter(({ id }) => !changedTouches.some((touch) => touch.id === id)),
      );
      if (pointers.get().length > 0) return;
      if (!origin.get()) selectedId.set(null);
      manager.end();
    })
    // On iOS, cancelled touches do not end a manual gesture.
    .onTouchesCancelled(finishGesture)
    .onFinalize(finishGesture);

  const longPress = Gesture.LongPress()
    .maxDistance(TOUCH_SLOP)
    .onStart(({ x, y }) => {
      if (origin.get()?.target !== 'toy' || pointers.get().length > 1 || gesturePose.get()) return;
      scheduleOnRN(onLongPress, { x, y });
    });

  return Gesture.Simultaneous(manipulation, longPress);
}
