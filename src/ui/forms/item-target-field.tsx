import type { ReactElement } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { ItemSummary, ItemTarget } from '../../data/items';
import { toNameKey } from '../../domain/names';
import { Field } from './field';
import { ItemOptions } from './photo-options';
import { useSelectedSeries } from './series-field';
import { TextField } from './text-field';

/** Returns the existing item that the form's `seriesName`, `itemId` and `name` identify, or null. */
export function useSelectedItem(): ItemSummary | null {
  const items = useSelectedSeries()?.items ?? [];
  const [itemId, name] = useWatch<ItemTarget, ['itemId', 'name']>({ name: ['itemId', 'name'] });
  const nameKey = toNameKey(name);
  return (
    items.find((item) => item.id === itemId) ??
    items.find((item) => item.nameKey === nameKey) ??
    null
  );
}

/** Edits the form's `itemId` and `name`: an existing item by its photo, or any item by its name. */
export function ItemTargetField({ optionsLabel }: { optionsLabel: string }): ReactElement {
  const { t } = useTranslation();
  const { setValue } = useFormContext<ItemTarget>();
  const items = useSelectedSeries()?.items ?? [];
  const selectedId = useSelectedItem()?.id ?? null;

  function toggleItem(itemId: string): void {
    const item = itemId === selectedId ? undefined : items.find(({ id }) => id === itemId);
    setValue('itemId', item?.id ?? null, { shouldDirty: true });
    setValue('name', item?.name ?? '', { shouldDirty: true, shouldValidate: true });
  }

  return (
    <>
      {items.length > 0 && (
        <Field label={optionsLabel}>
          <ItemOptions items={items} selectedId={selectedId} onSelect={toggleItem} />
        </Field>
      )}
      <TextField
        name="name"
        label={t('forms.itemName')}
        placeholder={t('forms.optional')}
        onChangeText={() => setValue('itemId', null)}
      />
    </>
  );
}
