import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { MAX_ZOOM, MIN_ZOOM } from '../../domain/tracing/viewport';
import { AppButton, AppIconButton } from '../../ui/components/buttons';
import { SegmentedControl } from '../../ui/components/segmented-control';
import { layout } from '../../ui/theme';
import { BRUSH_SIZES, TOOLS, type ToolSettings } from './tools';
import type { Tracing } from './use-traced-toys';
import type { ViewportControls } from './use-viewport';

interface TraceToolbarProps {
  tracing: Tracing;
  view: ViewportControls;
  settings: ToolSettings;
  onChange(settings: ToolSettings): void;
}

const ZOOM_STEP = 2;

export function TraceToolbar({
  tracing,
  view,
  settings,
  onChange,
}: TraceToolbarProps): ReactElement {
  const { t } = useTranslation();
  const { isPreviewing, brushSize } = settings;
  const sizeLabel = t(`trace.brushSizes.${brushSize}`);
  return (
    <>
      <View style={styles.row}>
        <AppIconButton
          icon="undo"
          label={t('common.undo')}
          disabled={!tracing.canUndo}
          onPress={tracing.undoEdit}
        />
        <AppIconButton
          icon={isPreviewing ? 'eye' : 'eye-outline'}
          label={t(isPreviewing ? 'trace.hidePreview' : 'trace.showPreview')}
          selected={isPreviewing}
          disabled={tracing.toys.length === 0}
          onPress={() => onChange({ ...settings, isPreviewing: !isPreviewing })}
        />
        <View style={[layout.fill, layout.center]}>
          {(settings.tool === 'keep' || settings.tool === 'erase') && (
            <AppButton
              compact
              icon={BRUSH_SIZES[brushSize].icon}
              accessibilityLabel={t('trace.brushSize', { size: sizeLabel })}
              onPress={() => onChange({ ...settings, brushSize: BRUSH_SIZES[brushSize].next })}
            >
              {sizeLabel}
            </AppButton>
          )}
        </View>
        <AppIconButton
          icon="magnify-minus-outline"
          label={t('trace.zoomOut')}
          disabled={view.settledZoom <= MIN_ZOOM}
          onPress={() => view.multiplyZoom(1 / ZOOM_STEP)}
        />
        <AppIconButton
          icon="magnify-plus-outline"
          label={t('trace.zoomIn')}
          disabled={view.settledZoom >= MAX_ZOOM}
          onPress={() => view.multiplyZoom(ZOOM_STEP)}
        />
      </View>
      <SegmentedControl
        segments={TOOLS.map((tool) => ({ value: tool, label: t(`trace.tools.${tool}`) }))}
        value={settings.tool}
        onChange={(tool) => onChange({ ...settings, tool })}
      />
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
});
