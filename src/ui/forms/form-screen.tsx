import type { PropsWithChildren, ReactElement } from 'react';
import { type FieldValues, FormProvider, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { AppButton } from '../components/buttons';
import { Screen } from '../components/screen';
import { layout } from '../theme';
import type { FormLifecycle } from './use-form-lifecycle';

// Room between the focused input and the keyboard for a row of suggestions and the footer.
const KEYBOARD_CLEARANCE = 136;

interface FormScreenProps<Input extends FieldValues, Output> extends PropsWithChildren {
  title: string;
  form: UseFormReturn<Input, unknown, Output>;
  lifecycle: FormLifecycle;
  submitLabel?: string;
  /** Shown above the submit button. */
  status?: ReactElement;
  /** Receives validated values. It must call `lifecycle.finish` to close the screen. */
  onSubmit(values: Output): Promise<void>;
}

export function FormScreen<Input extends FieldValues, Output>({
  title,
  form,
  lifecycle,
  submitLabel,
  status,
  onSubmit,
  children,
}: FormScreenProps<Input, Output>): ReactElement {
  const { t } = useTranslation();
  return (
    <FormProvider {...form}>
      <Screen
        title={title}
        leading="close"
        avoidsKeyboard
        footer={
          <>
            {status}
            <AppButton
              mode="contained"
              icon={form.formState.isSubmitting ? 'timer-sand' : undefined}
              onPress={() => lifecycle.run(form.handleSubmit(onSubmit))}
            >
              {submitLabel ?? t('common.save')}
            </AppButton>
          </>
        }
      >
        <KeyboardAwareScrollView
          bottomOffset={KEYBOARD_CLEARANCE}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={layout.content}
        >
          {children}
        </KeyboardAwareScrollView>
      </Screen>
    </FormProvider>
  );
}
