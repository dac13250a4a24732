import { type ReactElement, useState } from 'react';
import { type FieldValues, FormProvider, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { AppDialog, type AppDialogProps } from '../components/app-dialog';
import { useAction } from '../hooks/use-action';
import { getErrorMessage } from '../strings/error-message';
import { ErrorText } from './field';

interface FormDialogProps<Input extends FieldValues, Output> extends Omit<
  AppDialogProps,
  'onConfirm' | 'onCancel'
> {
  form: UseFormReturn<Input, unknown, Output>;
  onSubmit(values: Output): Promise<unknown>;
  /** Called on cancel, and after `onSubmit` succeeds. */
  onClose(): void;
}

/** A failed submit is shown inside the dialog, because the snackbar would be behind its backdrop. */
export function FormDialog<Input extends FieldValues, Output>({
  form,
  onSubmit,
  onClose,
  children,
  ...dialogProps
}: FormDialogProps<Input, Output>): ReactElement {
  const { t } = useTranslation();
  const action = useAction();
  const [errorMessage, setErrorMessage] = useState<string>();

  async function submitValues(values: Output): Promise<void> {
    try {
      await onSubmit(values);
      onClose();
    } catch (error) {
      setErrorMessage(getErrorMessage(t, error));
    }
  }

  return (
    <AppDialog
      {...dialogProps}
      onConfirm={() => action.run(form.handleSubmit(submitValues))}
      onCancel={onClose}
    >
      <FormProvider {...form}>{children}</FormProvider>
      <ErrorText message={errorMessage} />
    </AppDialog>
  );
}
