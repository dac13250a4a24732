import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { getStats } from '../../data/stats';
import { getPeriod } from '../../domain/periods';
import { EmptyState } from '../../ui/components/empty-state';
import { useToday } from '../../ui/hooks/use-today';
import { useRead } from '../../ui/queries';
import { layout } from '../../ui/theme';
import { BudgetPanel } from './budget-panel';
import { type PeriodSelection, PeriodSelector } from './period-selector';
import { StatsCharts } from './stats-charts';
import { StatsSummary } from './stats-summary';
import { TopSeriesList } from './top-series-list';

export function StatsView(): ReactElement {
  const { t } = useTranslation();
  const [selection, setSelection] = useState<PeriodSelection>({ unit: 'month', date: useToday() });
  const period = getPeriod(selection.unit, selection.date);
  const stats = useRead(['stats', period], (db) => getStats(db, period));

  return (
    <ScrollView contentContainerStyle={layout.content}>
      <PeriodSelector selection={selection} onChange={setSelection} />
      {stats?.pullCount === 0 && <EmptyState message={t('stats.empty')} />}
      {stats && <StatsSummary stats={stats} />}
      {stats?.period.unit === 'month' && <BudgetPanel monthSpend={stats.spend} />}
      {stats && stats.pullCount > 0 && (
        <>
          <StatsCharts buckets={stats.buckets} />
          <TopSeriesList topSeries={stats.topSeries} />
        </>
      )}
    </ScrollView>
  );
}
