import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { z } from 'zod';
import {
  deletePull,
  getPullWithItem,
  type PullValues,
  type PullWithItem,
  updatePull,
} from '../../data/pulls';
import type { ScreenProps } from '../../routes';
import { AppButton } from '../../ui/components/buttons';
import { Photo } from '../../ui/components/photo';
import { useStore } from '../../ui/contexts';
import { DateField } from '../../ui/forms/date-field';
import { FormScreen } from '../../ui/forms/form-screen';
import { NoteField } from '../../ui/forms/note-field';
import { AmountField } from '../../ui/forms/number-fields';
import { useFieldSchemas } from '../../ui/forms/schemas';
import { useFormLifecycle } from '../../ui/forms/use-form-lifecycle';
import { useInitialRead } from '../../ui/queries';
import { radius } from '../../ui/theme';
import { useItemConfirmations } from './use-item-confirmations';

function EditPullForm({ pull }: { pull: PullWithItem }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const store = useStore();
  const fields = useFieldSchemas();
  const { confirmPullDeletion } = useItemConfirmations();
  const form = useForm({
    resolver: zodResolver(z.object({ date: z.string(), amount: fields.amount, note: fields.note })),
    defaultValues: { date: pull.date, amount: pull.amount.toString(), note: pull.note },
  });
  const lifecycle = useFormLifecycle(form.formState.isDirty);

  async function savePull(values: PullValues): Promise<void> {
    await updatePull(store, pull.id, values);
    lifecycle.finish();
  }

  // A completed move closes this form too, so its input is saved first.
  async function saveAndOpenMove(values: PullValues): Promise<void> {
    await updatePull(store, pull.id, values);
    form.reset(form.getValues());
    navigation.navigate('MovePull', { pullId: pull.id });
  }

  async function confirmAndDelete(): Promise<void> {
    if (!(await confirmPullDeletion(pull))) return;
    await deletePull(store, pull.id);
    lifecycle.finish();
  }

  return (
    <FormScreen title={t('items.editPull')} form={form} lifecycle={lifecycle} onSubmit={savePull}>
      <Photo photoPath={pull.photoPath ?? pull.item.photoPath} style={styles.photo} />
      <AmountField
        name="amount"
        label={t('forms.amount')}
        defaultAmount={pull.item.series.defaultPrice}
      />
      <DateField />
      <NoteField />
      <AppButton
        mode="outlined"
        icon="swap-horizontal"
        onPress={() => lifecycle.run(form.handleSubmit(saveAndOpenMove))}
      >
        {t('items.movePull')}
      </AppButton>
      <AppButton
        icon="trash-can-outline"
        isDestructive
        onPress={() => lifecycle.run(confirmAndDelete)}
      >
        {t('items.deletePull')}
      </AppButton>
    </FormScreen>
  );
}

export function EditPullScreen({ route }: ScreenProps<'EditPull'>): ReactElement | null {
  const pull = useInitialRead((db) => getPullWithItem(db, route.params.pullId));
  return pull ? <EditPullForm pull={pull} /> : null;
}

const styles = StyleSheet.create({
  photo: { alignSelf: 'center', width: 160, height: 160, borderRadius: radius.lg },
});
