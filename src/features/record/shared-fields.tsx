import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import type { PullFormValues } from '../../domain/pull-form';
import { useSettings } from '../../ui/contexts';
import { DateField } from '../../ui/forms/date-field';
import { AmountField, TotalKindsField } from '../../ui/forms/number-fields';
import { SeriesField, useSelectedSeries } from '../../ui/forms/series-field';

/** Returns the amount that an empty amount field stands for. */
export function useDefaultAmount(): number {
  const settings = useSettings();
  return (useSelectedSeries() ?? settings).defaultPrice;
}

export function SeriesFields(): ReactElement {
  const [seriesName, totalKinds] = useWatch<PullFormValues, ['seriesName', 'totalKinds']>({
    name: ['seriesName', 'totalKinds'],
  });
  const isNewSeries = useSelectedSeries() === null && seriesName !== '';
  return (
    <>
      <SeriesField />
      {/* Typed text stays visible, so that its validation error cannot be hidden. */}
      {(isNewSeries || totalKinds !== '') && <TotalKindsField />}
    </>
  );
}

export function PullFields({ amountLabel }: { amountLabel: string }): ReactElement {
  return (
    <>
      <AmountField name="amount" label={amountLabel} defaultAmount={useDefaultAmount()} />
      <DateField />
    </>
  );
}
