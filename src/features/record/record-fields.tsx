import type { ReactElement } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useSettings } from '../../ui/contexts';
import { DateField } from '../../ui/forms/date-field';
import { ItemTargetField, useSelectedItem } from '../../ui/forms/item-target-field';
import { AmountField, TotalKindsField } from '../../ui/forms/number-fields';
import { RarityChips } from '../../ui/forms/rarity-chips';
import { SeriesField, useSelectedSeries } from '../../ui/forms/series-field';
import { TextField } from '../../ui/forms/text-field';

export function RecordFields(): ReactElement {
  const { t } = useTranslation();
  const settings = useSettings();
  const series = useSelectedSeries();
  const itemRarityId = useSelectedItem()?.rarityId ?? null;
  const [seriesName, totalKinds] = useWatch<Record<string, string>, ['seriesName', 'totalKinds']>({
    name: ['seriesName', 'totalKinds'],
  });
  const { value: rarityId = itemRarityId, onChange: setRarityId } = useController<{
    rarityId?: string | null;
  }>({ name: 'rarityId' }).field;
  const isNewSeries = series === null && seriesName !== '';

  return (
    <>
      <SeriesField />
      {/* Typed text stays visible, so that its validation error cannot be hidden. */}
      {(isNewSeries || totalKinds !== '') && <TotalKindsField />}
      <ItemTargetField optionsLabel={t('record.ownedItems')} />
      <RarityChips rarityId={rarityId} onChange={setRarityId} />
      <AmountField
        name="amount"
        label={t('forms.amount')}
        defaultAmount={(series ?? settings).defaultPrice}
      />
      <DateField />
      <TextField name="note" label={t('forms.note')} placeholder={t('forms.notePlaceholder')} />
    </>
  );
}
