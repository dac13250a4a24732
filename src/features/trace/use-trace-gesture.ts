import { type ComposedGesture, Gesture, State } from 'react-native-gesture-handler';
import { type SharedValue, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { panViewport, toPhotoPoint, zoomViewport } from '../../domain/tracing/viewport';
import type { Point } from '../../services';
import type { ViewportControls } from './use-viewport';

interface TraceGesture {
  gesture: ComposedGesture;
  /** The line under the finger, in photo pixels. Empty unless the user is drawing. */
  activePoints: SharedValue<Point[]>;
}

/** One finger draws, or pans when `canDraw` is false. Two fingers pan and zoom. */
export function useTraceGesture(
  { layout, viewport, setSettledZoom }: ViewportControls,
  canDraw: boolean,
  onDraw: (points: Point[]) => void,
): TraceGesture {
  const activePoints = useSharedValue<Point[]>([]);

  const pan = Gesture.Pan()
    .minDistance(0)
    .averageTouches(true)
    .onBegin((event) => {
      if (!canDraw || event.numberOfPointers > 1) return;
      const start = toPhotoPoint(layout, viewport.get(), event);
      // Two points, so that a tap draws a dot.
      activePoints.set([start, start]);
    })
    .onTouchesDown((event) => {
      if (event.numberOfTouches > 1) activePoints.set([]);
    })
    .onChange((event) => {
      const points = activePoints.get();
      if (points.length > 0) {
        activePoints.set([...points, toPhotoPoint(layout, viewport.get(), event)]);
      } else {
        viewport.set(panViewport(layout, viewport.get(), { x: event.changeX, y: event.changeY }));
      }
    })
    .onFinalize((event) => {
      const points = activePoints.get();
      activePoints.set([]);
      if (points.length > 0 && event.state !== State.CANCELLED) scheduleOnRN(onDraw, points);
    });

  const pinch = Gesture.Pinch()
    .onChange(({ scaleChange, focalX, focalY }) => {
      viewport.set(zoomViewport(layout, viewport.get(), scaleChange, { x: focalX, y: focalY }));
    })
    .onEnd(() => scheduleOnRN(setSettledZoom, viewport.get().zoom));

  return { gesture: Gesture.Simultaneous(pan, pinch), activePoints };
}
