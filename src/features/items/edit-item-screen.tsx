import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactElement, useState } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { findNameConflict, updateItem } from '../../data/item-edits';
import { getItemDetail, type Item, type ItemDetail } from '../../data/items';
import type { ScreenProps } from '../../routes';
import { useStore } from '../../ui/contexts';
import { Field } from '../../ui/forms/field';
import { FormScreen } from '../../ui/forms/form-screen';
import { ItemOptions } from '../../ui/forms/photo-options';
import { RarityChips, RarityField } from '../../ui/forms/rarity-chips';
import { useFieldSchemas } from '../../ui/forms/schemas';
import { SeriesField, useSelectedSeries } from '../../ui/forms/series-field';
import { TextField } from '../../ui/forms/text-field';
import { useFormLifecycle } from '../../ui/forms/use-form-lifecycle';
import { useFormatter } from '../../ui/hooks/use-formatter';
import { useStagedPhoto } from '../../ui/hooks/use-staged-photo';
import { useInitialRead } from '../../ui/queries';
import { ItemPhotoEditor, type PhotoEdit } from './item-photo-editor';
import { useItemConfirmations } from './use-item-confirmations';

function MergeOptions({
  itemId,
  onSelect,
}: {
  itemId: string;
  onSelect(target?: Item): void;
}): ReactElement | null {
  const { t } = useTranslation();
  const otherItems = useSelectedSeries()?.items.filter(({ id }) => id !== itemId) ?? [];
  if (otherItems.length === 0) return null;
  return (
    <Field label={t('items.mergeInto')} hint={t('items.mergeHint')}>
      <ItemOptions
        items={otherItems}
        selectedId={null}
        onSelect={(targetId) => onSelect(otherItems.find(({ id }) => id === targetId))}
      />
    </Field>
  );
}

function EditItemForm({
  item,
  onSaved,
}: {
  item: ItemDetail;
  onSaved(survivorId: string): void;
}): ReactElement {
  const { t } = useTranslation();
  const store = useStore();
  const fields = useFieldSchemas();
  const { formatItemName } = useFormatter();
  const { confirmMerge } = useItemConfirmations();
  const schema = z.object({
    name: fields.optionalName,
    seriesName: fields.requiredName,
    rarityId: z.string().nullable(),
  });
  const form = useForm({
    resolver: zodResolver(schema),
    defaultValues: { name: item.name, seriesName: item.series.name, rarityId: item.rarityId },
  });
  const { value: rarityId, onChange: setRarityId } = useController({
    control: form.control,
    name: 'rarityId',
  }).field;
  const [photoEdit, setPhotoEdit] = useState<PhotoEdit>({ photo: item.photoPath, quarterTurns: 0 });
  const { photo, quarterTurns } = photoEdit;
  const staging = useStagedPhoto(typeof photo === 'string' ? null : photo);
  const lifecycle = useFormLifecycle(
    form.formState.isDirty || photo !== item.photoPath || quarterTurns !== 0,
  );

  async function saveItem(values: z.output<typeof schema>, selectedTarget?: Item): Promise<void> {
    const mergeTarget =
      selectedTarget ?? (await store.read((db) => findNameConflict(db, item.id, values)));
    if (mergeTarget && !(await confirmMerge(item, formatItemName(mergeTarget)))) return;
    await updateItem(store, item.id, {
      ...values,
      photo: typeof photo === 'string' ? photo : staging.getStagedPhoto(),
      quarterTurns,
      mergeTargetId: mergeTarget?.id ?? null,
    });
    lifecycle.finish(() => onSaved(mergeTarget?.id ?? item.id));
  }

  return (
    <FormScreen
      title={t('items.edit')}
      form={form}
      lifecycle={lifecycle}
      onSubmit={(values) => saveItem(values)}
    >
      <ItemPhotoEditor
        itemId={item.id}
        edit={photoEdit}
        sourceError={staging.sourceError}
        onChange={setPhotoEdit}
      />
      <TextField name="name" label={t('forms.itemName')} placeholder={t('forms.optional')} />
      <RarityField>
        <RarityChips rarityId={rarityId} onChange={setRarityId} />
      </RarityField>
      <SeriesField />
      <MergeOptions
        itemId={item.id}
        onSelect={(target) =>
          lifecycle.run(form.handleSubmit((values) => saveItem(values, target)))
        }
      />
    </FormScreen>
  );
}

export function EditItemScreen({
  route,
  navigation,
}: ScreenProps<'EditItem'>): ReactElement | null {
  const item = useInitialRead((db) => getItemDetail(db, route.params.itemId));
  return item ? (
    <EditItemForm item={item} onSaved={(itemId) => navigation.popTo('ItemDetail', { itemId })} />
  ) : null;
}
