import { Rect, Skia } from '@shopify/react-native-skia';
import { type ReactElement, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { Bar, CartesianChart } from 'victory-native';
import { abbreviateNumber, getPeriodTicks, getValueTicks } from '../../domain/chart-axes';
import { toLocalTime } from '../../domain/dates';
import type { Period } from '../../domain/periods';
import { useTypeface } from '../../drawing/typeface';
import { layout, spacing, useAppTheme } from '../../ui/theme';

const LABEL_FONT_SIZE = 11;
const MAX_BAR_WIDTH = 32;

/** `secondary` is stacked on top of `primary`. */
export interface BarValues {
  primary: number;
  secondary: number;
}

interface BarChartProps {
  bars: BarValues[];
  periods: Period[];
  /** -1 when no bar is selected. */
  selectedIndex: number;
  /** `position` is a fractional bar index. */
  onTap(position: number): void;
}

export function BarChart({
  bars,
  periods,
  selectedIndex,
  onTap,
}: BarChartProps): ReactElement | null {
  const { language } = useTranslation().i18n;
  const { colors } = useAppTheme();
  const typeface = useTypeface();
  const font = useMemo(() => typeface && Skia.Font(typeface, LABEL_FONT_SIZE), [typeface]);
  const [plotLeft, setPlotLeft] = useState(0);
  const [plotWidth, setPlotWidth] = useState(1);
  if (!font) return null;

  const data = bars.map(({ primary, secondary }, index) => ({
    index,
    primary,
    total: primary + secondary,
  }));
  const valueTicks = getValueTicks(Math.max(...data.map((bar) => bar.total)));
  const { labelUnit, indexes } = getPeriodTicks(periods);
  const axisStyle = { font, labelColor: colors.onSurfaceVariant, lineColor: colors.outlineVariant };
  const tap = Gesture.Tap()
    .runOnJS(true)
    .onEnd(({ x }) => onTap(((x - plotLeft) / plotWidth) * bars.length - 0.5));

  function formatPeriodLabel(index: number): string {
    const key = periods[index]?.key;
    if (key === undefined) return '';
    const start = toLocalTime(key);
    if (labelUnit === 'month') return start.toLocaleDateString(language, { month: 'short' });
    return String(labelUnit === 'day' ? start.getDate() : start.getFullYear());
  }

  return (
    <View style={layout.fill}>
      <CartesianChart
        data={data}
        xKey="index"
        yKeys={['primary', 'total']}
        domain={{ x: [-0.5, bars.length - 0.5], y: [0, Math.max(...valueTicks)] }}
        padding={{ top: LABEL_FONT_SIZE }}
        xAxis={{
          ...axisStyle,
          lineWidth: 0,
          tickValues: indexes,
          tickCount: indexes.length,
          formatXLabel: formatPeriodLabel,
        }}
        yAxis={[
          {
            ...axisStyle,
            tickValues: valueTicks,
            tickCount: valueTicks.length,
            formatYLabel: (value) => abbreviateNumber(value, language),
          },
        ]}
        onChartBoundsChange={({ left, right }) => {
          setPlotLeft(left);
          setPlotWidth(right - left);
        }}
      >
        {({ points, chartBounds }) => {
          const { left, right, top, bottom } = chartBounds;
          const slotWidth = (right - left) / bars.length;
          const barWidth = Math.min(MAX_BAR_WIDTH, slotWidth * 0.7);
          const highlightWidth = barWidth + spacing.sm;
          const stackedPoints = points.total.filter((_, index) => bars[index]?.secondary);
          return (
            <>
              {selectedIndex >= 0 && (
                <Rect
                  x={left + (selectedIndex + 0.5) * slotWidth - highlightWidth / 2}
                  y={top}
                  width={highlightWidth}
                  height={bottom - top}
                  color={colors.outlineVariant}
                />
              )}
              <Bar
                points={stackedPoints}
                chartBounds={chartBounds}
                barWidth={barWidth}
                color={colors.chartSecondary}
              />
              <Bar
                points={points.primary}
                chartBounds={chartBounds}
                barWidth={barWidth}
                color={colors.chartPrimary}
              />
            </>
          );
        }}
      </CartesianChart>
      <GestureDetector gesture={tap} touchAction="pan-y">
        <View collapsable={false} style={StyleSheet.absoluteFill} />
      </GestureDetector>
    </View>
  );
}
