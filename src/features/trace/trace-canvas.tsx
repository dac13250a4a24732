import { Canvas, Group, Path, type SkImage } from '@shopify/react-native-skia';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { type LayoutChangeEvent, StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { useDerivedValue } from 'react-native-reanimated';
import { getViewScale, toPhotoPoint } from '../../domain/tracing/viewport';
import type { Point } from '../../services';
import { brandColors, useAppTheme } from '../../ui/theme';
import { PhotoLayers } from './photo-layers';
import { BRUSH_SIZES, type Tool, type ToolSettings } from './tools';
import { useTraceGesture } from './use-trace-gesture';
import type { Tracing } from './use-traced-toys';
import type { ViewportControls } from './use-viewport';

interface TraceCanvasProps {
  photo: SkImage;
  tracing: Tracing;
  settings: ToolSettings;
  view: ViewportControls;
}

// Both in canvas points.
const LOOP_WIDTH = 4;
const OUTLINE_WIDTH = 2;
const LINE_COLORS: Record<Tool, string> = {
  loop: brandColors.coral,
  keep: 'rgba(93, 183, 168, 0.7)',
  erase: 'rgba(242, 102, 79, 0.7)',
  move: 'transparent',
};

function toPathData(points: Point[]): string {
  'worklet';
  return points.length === 0 ? 'M0 0' : `M${points.map(({ x, y }) => `${x} ${y}`).join('L')}`;
}

export function TraceCanvas({ photo, tracing, settings, view }: TraceCanvasProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const { tool, brushSize, isPreviewing } = settings;
  const { layout, viewport } = view;
  const scale = getViewScale(layout, view.settledZoom);
  const lineWidth = (tool === 'loop' ? LOOP_WIDTH : BRUSH_SIZES[brushSize].diameter) / scale;

  function handleDraw(points: Point[]): void {
    if (tool === 'loop') tracing.applyLoop(points);
    else if (tool !== 'move') tracing.applyStroke({ brush: tool, points, radius: lineWidth / 2 });
  }

  function handleLayout({ nativeEvent }: LayoutChangeEvent): void {
    view.setCanvasSize({ width: nativeEvent.layout.width, height: nativeEvent.layout.height });
  }

  const { gesture, activePoints } = useTraceGesture(view, tool !== 'move', handleDraw);
  const activePath = useDerivedValue(() => toPathData(activePoints.get()));
  const transform = useDerivedValue(() => {
    const origin = toPhotoPoint(layout, viewport.get(), { x: 0, y: 0 });
    return [
      { scale: getViewScale(layout, viewport.get().zoom) },
      { translateX: -origin.x },
      { translateY: -origin.y },
    ];
  });

  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        role="img"
        aria-label={t('trace.canvas')}
        style={{ flex: 1, backgroundColor: colors.surfaceVariant }}
        onLayout={handleLayout}
      >
        <Canvas style={StyleSheet.absoluteFill}>
          <Group transform={transform}>
            <PhotoLayers
              photo={photo}
              toys={tracing.toys}
              isPreviewing={isPreviewing}
              outlineWidth={OUTLINE_WIDTH / scale}
              {...layout.photoSize}
            />
            <Group style="stroke" strokeCap="round" strokeJoin="round">
              {tracing.pendingLoops.map((loop, index) => (
                <Path
                  key={index}
                  path={`${toPathData(loop)}Z`}
                  color={LINE_COLORS.loop}
                  strokeWidth={LOOP_WIDTH / scale}
                />
              ))}
              <Path path={activePath} color={LINE_COLORS[tool]} strokeWidth={lineWidth} />
            </Group>
          </Group>
        </Canvas>
      </View>
    </GestureDetector>
  );
}
