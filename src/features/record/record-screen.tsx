import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactElement, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { recordPulls } from '../../data/recording';
import type { ScreenProps } from '../../routes';
import { SourcePreview } from '../../ui/components/source-preview';
import { useStore } from '../../ui/contexts';
import { FormScreen } from '../../ui/forms/form-screen';
import { PhotoField } from '../../ui/forms/photo-field';
import { useFieldSchemas } from '../../ui/forms/schemas';
import { useFormLifecycle } from '../../ui/forms/use-form-lifecycle';
import { useStagedPhoto } from '../../ui/hooks/use-staged-photo';
import { useToday } from '../../ui/hooks/use-today';
import { layout } from '../../ui/theme';
import { RecordFields } from './record-fields';
import { useResultAnnouncer } from './use-result-announcer';

export function RecordScreen({ route }: ScreenProps<'Record'>): ReactElement {
  const { t } = useTranslation();
  const store = useStore();
  const fields = useFieldSchemas();
  const announceResult = useResultAnnouncer();
  const [photo, setPhoto] = useState(route.params.photo);
  const staging = useStagedPhoto(photo);
  const schema = z.object({
    seriesName: fields.seriesName,
    totalKinds: fields.totalKinds,
    itemId: z.string().nullable(),
    name: fields.itemName,
    rarityId: z.string().nullish(),
    amount: fields.amount,
    date: z.string(),
    note: fields.note,
  });
  const form = useForm({
    resolver: zodResolver(schema),
    defaultValues: {
      seriesName: route.params.seriesName ?? '',
      totalKinds: '',
      itemId: null,
      name: '',
      amount: '',
      date: useToday(),
      note: '',
    },
  });
  // The photo alone is unsaved input: a camera shot exists nowhere else.
  const lifecycle = useFormLifecycle(true);

  async function savePull({
    itemId,
    name,
    rarityId,
    ...batch
  }: z.output<typeof schema>): Promise<void> {
    const draft = { itemId, name, rarityId, photo: staging.getStagedPhoto() };
    announceResult(await recordPulls(store, { ...batch, drafts: [draft] }));
    lifecycle.finish();
  }

  return (
    <FormScreen title={t('record.title')} form={form} lifecycle={lifecycle} onSubmit={savePull}>
      <PhotoField
        preview={<SourcePreview source={photo} style={layout.fill} />}
        sourceError={staging.sourceError}
        onReplace={setPhoto}
      />
      <RecordFields />
    </FormScreen>
  );
}
