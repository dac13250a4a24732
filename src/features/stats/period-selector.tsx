import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from 'react-native-paper';
import type { CalendarDate } from '../../domain/dates';
import { getPeriod, shiftDate } from '../../domain/periods';
import { AppIconButton } from '../../ui/components/buttons';
import { SegmentedControl } from '../../ui/components/segmented-control';
import { useFormatter } from '../../ui/hooks/use-formatter';
import { layout } from '../../ui/theme';

const UNITS = ['month', 'year', 'all'] as const;

/** The period of size `unit` that contains `date`. Changing the unit keeps the date. */
export interface PeriodSelection {
  unit: (typeof UNITS)[number];
  date: CalendarDate;
}

interface PeriodSelectorProps {
  selection: PeriodSelection;
  onChange(selection: PeriodSelection): void;
}

export function PeriodSelector({
  selection: { unit, date },
  onChange,
}: PeriodSelectorProps): ReactElement {
  const { t } = useTranslation();
  const { formatPeriod } = useFormatter();
  const segments = UNITS.map((value) => ({ value, label: t(`stats.units.${value}`) }));

  function stepPeriod(stepCount: number): void {
    if (unit !== 'all') onChange({ unit, date: shiftDate(date, unit, stepCount) });
  }

  return (
    <View style={layout.stack}>
      <SegmentedControl
        segments={segments}
        value={unit}
        onChange={(value) => onChange({ unit: value, date })}
      />
      <View style={layout.row}>
        <AppIconButton
          icon="chevron-left"
          label={t('stats.previousPeriod')}
          disabled={unit === 'all'}
          onPress={() => stepPeriod(-1)}
        />
        <Text
          role="heading"
          variant="titleLarge"
          maxFontSizeMultiplier={1.3}
          style={[layout.fill, layout.centerText]}
        >
          {formatPeriod(getPeriod(unit, date))}
        </Text>
        <AppIconButton
          icon="chevron-right"
          label={t('stats.nextPeriod')}
          disabled={unit === 'all'}
          onPress={() => stepPeriod(1)}
        />
      </View>
    </View>
  );
}
