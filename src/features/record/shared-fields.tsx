import { type ReactElement, useEffect } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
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
  const { setValue } = useFormContext<PullFormValues>();
  const isExistingSeries = useSelectedSeries() !== null;
  const isNewSeries = !isExistingSeries && seriesName !== '';

  // The total applies only to a new series.
  useEffect(() => {
    if (isExistingSeries) setValue('totalKinds', '');
  }, [isExistingSeries, setValue]);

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
