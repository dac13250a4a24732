import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { createSeries, deleteSeries, updateSeries } from '../../data/series';
import { getSeriesDetail, type SeriesDetail } from '../../data/series-detail';
import type { ScreenProps } from '../../routes';
import { AppButton } from '../../ui/components/buttons';
import { useSettings, useStore } from '../../ui/contexts';
import { useFeedback } from '../../ui/feedback/feedback-provider';
import { Field } from '../../ui/forms/field';
import { FormScreen } from '../../ui/forms/form-screen';
import { AmountField, TotalKindsField } from '../../ui/forms/number-fields';
import { ItemOptions } from '../../ui/forms/photo-options';
import { useFieldSchemas } from '../../ui/forms/schemas';
import { TextField } from '../../ui/forms/text-field';
import { useFormLifecycle } from '../../ui/forms/use-form-lifecycle';
import { useFormatter } from '../../ui/hooks/use-formatter';
import { useInitialRead } from '../../ui/queries';

interface SeriesFormProps extends Pick<ScreenProps<'EditSeries'>, 'navigation'> {
  /** Null creates a series. */
  series: SeriesDetail | null;
}

function SeriesForm({ series, navigation }: SeriesFormProps): ReactElement {
  const { t } = useTranslation();
  const store = useStore();
  const settings = useSettings();
  const fields = useFieldSchemas();
  const { formatTotals } = useFormatter();
  const { requestConfirmation } = useFeedback();
  const schema = z.object({
    name: fields.requiredName,
    defaultPrice: fields.amount,
    totalKinds: fields.totalKinds,
    coverItemId: z.string().nullable(),
  });
  const form = useForm({
    resolver: zodResolver(schema),
    defaultValues: {
      name: series?.name ?? '',
      defaultPrice: series?.defaultPrice.toString() ?? '',
      totalKinds: series?.totalKinds?.toString() ?? '',
      coverItemId: series?.coverItemId ?? null,
    },
  });
  const { value: coverItemId, onChange: setCoverItemId } = useController({
    control: form.control,
    name: 'coverItemId',
  }).field;
  const lifecycle = useFormLifecycle(form.formState.isDirty);

  async function saveSeries(values: z.output<typeof schema>): Promise<void> {
    if (series) {
      await updateSeries(store, series.id, values);
      lifecycle.finish();
    } else {
      const { id } = await createSeries(store, values);
      lifecycle.finish(() => navigation.replace('SeriesDetail', { seriesId: id }));
    }
  }

  async function confirmAndDelete({
    id,
    name,
    ownedKinds,
    pullCount,
    spend,
  }: SeriesDetail): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('common.deleteTitle', { name }),
      message: t('series.deleteMessage', {
        totals: formatTotals({ itemCount: ownedKinds, pullCount, spend }),
      }),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await deleteSeries(store, id);
    lifecycle.finish(() => navigation.popToTop());
  }

  return (
    <FormScreen
      title={series ? t('series.edit') : t('series.create')}
      form={form}
      lifecycle={lifecycle}
      onSubmit={saveSeries}
    >
      <TextField name="name" label={t('series.name')} />
      <AmountField
        name="defaultPrice"
        label={t('series.price')}
        defaultAmount={settings.defaultPrice}
      />
      <TotalKindsField />
      {series && series.items.length > 0 && (
        <Field label={t('series.cover')} hint={t('series.coverHint')}>
          <ItemOptions
            items={series.items}
            selectedId={coverItemId}
            onSelect={(itemId) => setCoverItemId(itemId === coverItemId ? null : itemId)}
          />
        </Field>
      )}
      {series && (
        <AppButton
          icon="trash-can-outline"
          isDestructive
          onPress={() => lifecycle.run(() => confirmAndDelete(series))}
        >
          {t('series.delete')}
        </AppButton>
      )}
    </FormScreen>
  );
}

export function EditSeriesScreen({
  route,
  navigation,
}: ScreenProps<'EditSeries'>): ReactElement | null {
  const { seriesId } = route.params;
  const series = useInitialRead(async (db) =>
    seriesId === null ? null : getSeriesDetail(db, seriesId),
  );
  return series === undefined ? null : <SeriesForm series={series} navigation={navigation} />;
}
