import type { ReactElement } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { ItemTarget } from '../../data/items';
import { findOwnedItem } from '../../domain/pull-form';
import { Field } from './field';
import { ItemOptions } from './photo-options';
import { useSelectedSeries } from './series-field';
import { TextField } from './text-field';

interface ItemTargetFieldProps {
  optionsLabel: string;
  /** The path of the object that holds `itemId` and `name`, such as 'rows.0.'. */
  namePrefix?: string;
}

/** Edits the form's `itemId` and `name`: an existing item by its photo, or any item by its name. */
export function ItemTargetField({
  optionsLabel,
  namePrefix = '',
}: ItemTargetFieldProps): ReactElement {
  const { t } = useTranslation();
  const { setValue } = useFormContext();
  const itemIdField = `${namePrefix}itemId`;
  const nameField = `${namePrefix}name`;
  const target: ItemTarget = {
    itemId: useWatch({ name: itemIdField }),
    name: useWatch({ name: nameField }),
  };
  const items = useSelectedSeries()?.items ?? [];
  const selectedId = findOwnedItem(items, target)?.id ?? null;

  function toggleItem(itemId: string): void {
    const item = itemId === selectedId ? undefined : items.find(({ id }) => id === itemId);
    setValue(itemIdField, item?.id ?? null, { shouldDirty: true });
    setValue(nameField, item?.name ?? '', { shouldDirty: true, shouldValidate: true });
  }

  return (
    <>
      {items.length > 0 && (
        <Field label={optionsLabel}>
          <ItemOptions items={items} selectedId={selectedId} onSelect={toggleItem} />
        </Field>
      )}
      <TextField
        name={nameField}
        label={t('forms.itemName')}
        placeholder={t('forms.optional')}
        onChangeText={() => setValue(itemIdField, null)}
      />
    </>
  );
}
