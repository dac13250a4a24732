import { useState } from 'react';
import { type SharedValue, useSharedValue } from 'react-native-reanimated';
import {
  MIN_ZOOM,
  type ViewLayout,
  type Viewport,
  zoomViewport,
} from '../../domain/tracing/viewport';
import type { Size } from '../../services';

export interface ViewportControls {
  layout: ViewLayout;
  viewport: SharedValue<Viewport>;
  /** The zoom of `viewport` as of the last finished pinch or button press. */
  settledZoom: number;
  setSettledZoom(zoom: number): void;
  setCanvasSize(size: Size): void;
  multiplyZoom(factor: number): void;
}

export function useViewport(photoSize: Size): ViewportControls {
  const [canvasSize, setCanvasSize] = useState<Size>({ width: 0, height: 0 });
  const [settledZoom, setSettledZoom] = useState(MIN_ZOOM);
  const viewport = useSharedValue<Viewport>({
    zoom: MIN_ZOOM,
    center: { x: photoSize.width / 2, y: photoSize.height / 2 },
  });
  const layout = { canvasSize, photoSize };

  function multiplyZoom(factor: number): void {
    const canvasCenter = { x: canvasSize.width / 2, y: canvasSize.height / 2 };
    const zoomed = zoomViewport(layout, viewport.get(), factor, canvasCenter);
    viewport.set(zoomed);
    setSettledZoom(zoomed.zoom);
  }

  return { layout, viewport, settledZoom, setSettledZoom, setCanvasSize, multiplyZoom };
}
