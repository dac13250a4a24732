import { type ReactElement, useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Text } from 'react-native-paper';
import { deleteAllData, getCollectionTotals } from '../../data/reset';
import { toNameKey } from '../../domain/names';
import { AppButton } from '../../ui/components/buttons';
import { Caption } from '../../ui/components/caption';
import { Panel } from '../../ui/components/panel';
import { useStore } from '../../ui/contexts';
import { useFeedback } from '../../ui/feedback/feedback-provider';
import { FormDialog } from '../../ui/forms/form-dialog';
import { TextField } from '../../ui/forms/text-field';
import { useFormatter } from '../../ui/hooks/use-formatter';
import { useInitialRead } from '../../ui/queries';

function DeleteAllDialog({ onClose }: { onClose(): void }): ReactElement | null {
  const { t } = useTranslation();
  const store = useStore();
  const { formatTotals } = useFormatter();
  const { showNotice } = useFeedback();
  const totals = useInitialRead(getCollectionTotals);
  const form = useForm({ defaultValues: { confirmation: '' } });
  const confirmation = useWatch({ control: form.control, name: 'confirmation' });
  const word = t('settings.confirmationWord');
  if (!totals) return null;

  return (
    <FormDialog
      title={t('settings.deleteAll')}
      confirmLabel={t('common.delete')}
      isDestructive
      isConfirmDisabled={toNameKey(confirmation) !== toNameKey(word)}
      form={form}
      onSubmit={() => deleteAllData(store).then(() => showNotice(t('settings.allDeleted')))}
      onClose={onClose}
    >
      <Text variant="bodyLarge">
        {t('settings.deleteAllMessage', {
          seriesCount: totals.seriesCount,
          totals: formatTotals(totals),
          shelves: t('settings.shelfCount', { count: totals.shelfCount }),
        })}
      </Text>
      <TextField
        name="confirmation"
        label={t('settings.confirmationLabel', { word })}
        autoCapitalize="characters"
      />
    </FormDialog>
  );
}

export function DataPanel(): ReactElement {
  const { t } = useTranslation();
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  return (
    <Panel title={t('settings.data')}>
      <Caption>{t('settings.privacy')}</Caption>
      <AppButton mode="outlined" isDestructive onPress={() => setIsDialogOpen(true)}>
        {t('settings.deleteAll')}
      </AppButton>
      {isDialogOpen && <DeleteAllDialog onClose={() => setIsDialogOpen(false)} />}
    </Panel>
  );
}
