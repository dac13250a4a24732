import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';
import { Caption } from '../../ui/components/caption';
import { layout, spacing } from '../../ui/theme';
import type { Tool } from './tools';
import type { Tracing } from './use-traced-toys';

interface TraceHintProps {
  tool: Tool;
  tracing: Tracing;
  allowsSeveralToys: boolean;
}

/** Fits two lines, so that the photo does not move when the hint changes. */
const MIN_HEIGHT = 48;
const MAX_FONT_SCALE = 1.3;

export function TraceHint({ tool, tracing, allowsSeveralToys }: TraceHintProps): ReactElement {
  const { t } = useTranslation();
  const { fontScale } = useWindowDimensions();
  const isFinding = tracing.pendingLoops.length > 0;

  function getHint(): string {
    const count = tracing.toys.length;
    if (isFinding) return t('trace.finding');
    if (tool !== 'loop' || count === 0) return t(`trace.hints.${tool}`);
    return allowsSeveralToys ? t('trace.tracedCount', { count }) : t('trace.traced');
  }

  return (
    <View
      style={[
        layout.row,
        styles.container,
        { minHeight: MIN_HEIGHT * Math.min(fontScale, MAX_FONT_SCALE) },
      ]}
    >
      {isFinding && <ActivityIndicator size={16} aria-label={t('trace.finding')} />}
      <Caption
        aria-live="polite"
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        style={[layout.shrink, layout.centerText]}
      >
        {getHint()}
      </Caption>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { justifyContent: 'center', paddingHorizontal: spacing.md, paddingBottom: spacing.sm },
});
