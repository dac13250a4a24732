import type { ReactElement } from 'react';
import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  findOwnedItem,
  joinGroups,
  listGroupLeaders,
  type PullFormValues,
} from '../../domain/pull-form';
import { AppDialog } from '../../ui/components/app-dialog';
import { Field } from '../../ui/forms/field';
import { ItemOptions } from '../../ui/forms/photo-options';
import { useSelectedSeries } from '../../ui/forms/series-field';
import { radius } from '../../ui/theme';
import { RowOptions } from './row-options';
import { RowPhoto } from './row-photo';
import { useUsableRows } from './use-usable-rows';

/** Marks the row at `index` as an owned item or as the same toy as another row. */
export function SameToyDialog({
  index,
  onClose,
}: {
  index: number;
  onClose(): void;
}): ReactElement {
  const { t } = useTranslation();
  const { getValues, setValue } = useFormContext<PullFormValues>();
  const items = useSelectedSeries()?.items ?? [];
  const [rows, row] = getValues(['rows', `rows.${index}`]);
  const otherRows = listGroupLeaders(useUsableRows()).filter(
    (other) => other.photoKey !== row.photoKey,
  );
  const ownedItem = findOwnedItem(items, row);

  function selectRow(targetIndex: number): void {
    setValue('rows', joinGroups(rows, row, getValues(`rows.${targetIndex}`)));
    onClose();
  }

  function selectItem(itemId: string | null): void {
    setValue(`rows.${index}.itemId`, itemId);
    setValue(`rows.${index}.name`, items.find((item) => item.id === itemId)?.name ?? '');
    onClose();
  }

  return (
    <AppDialog
      title={t('record.matchRow', { number: index + 1 })}
      confirmLabel={t('record.notTheSame')}
      onConfirm={ownedItem ? () => selectItem(null) : onClose}
      onCancel={onClose}
    >
      <View style={styles.photo}>
        <RowPhoto photoKey={row.photoKey} />
      </View>
      {otherRows.length > 0 && (
        <Field label={t('record.otherRows')}>
          <RowOptions rows={otherRows} onSelect={selectRow} />
        </Field>
      )}
      {items.length > 0 && (
        <Field label={t('record.alreadyOwned')}>
          <ItemOptions items={items} selectedId={ownedItem?.id ?? null} onSelect={selectItem} />
        </Field>
      )}
    </AppDialog>
  );
}

const styles = StyleSheet.create({
  photo: {
    alignSelf: 'center',
    width: 112,
    height: 112,
    borderRadius: radius.md,
    overflow: 'hidden',
  },
});
