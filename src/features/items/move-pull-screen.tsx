import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { getPullWithItem, movePull, type PullWithItem } from '../../data/pulls';
import type { ScreenProps } from '../../routes';
import { useStore } from '../../ui/contexts';
import { FormScreen } from '../../ui/forms/form-screen';
import { ItemTargetField } from '../../ui/forms/item-target-field';
import { useFieldSchemas } from '../../ui/forms/schemas';
import { SeriesField } from '../../ui/forms/series-field';
import { useFormLifecycle } from '../../ui/forms/use-form-lifecycle';
import { useInitialRead } from '../../ui/queries';

function MovePullForm({
  pull,
  onMoved,
}: {
  pull: PullWithItem;
  onMoved(itemId: string): void;
}): ReactElement {
  const { t } = useTranslation();
  const store = useStore();
  const fields = useFieldSchemas();
  const schema = z.object({
    seriesName: fields.requiredName,
    name: fields.optionalName,
    itemId: z.string().nullable(),
  });
  const form = useForm({
    resolver: zodResolver(schema),
    defaultValues: { seriesName: pull.item.series.name, name: '', itemId: null },
  });
  const lifecycle = useFormLifecycle(form.formState.isDirty);

  async function submitMove(target: z.output<typeof schema>): Promise<void> {
    const itemId = await movePull(store, pull.id, target);
    lifecycle.finish(() => onMoved(itemId));
  }

  return (
    <FormScreen
      title={t('items.movePull')}
      submitLabel={t('items.move')}
      form={form}
      lifecycle={lifecycle}
      onSubmit={submitMove}
    >
      <SeriesField />
      <ItemTargetField optionsLabel={t('items.moveOptions')} />
    </FormScreen>
  );
}

export function MovePullScreen({
  route,
  navigation,
}: ScreenProps<'MovePull'>): ReactElement | null {
  const pull = useInitialRead((db) => getPullWithItem(db, route.params.pullId));
  return pull ? (
    <MovePullForm pull={pull} onMoved={(itemId) => navigation.popTo('ItemDetail', { itemId })} />
  ) : null;
}
