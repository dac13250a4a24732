import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useFeedback } from '../feedback/feedback-provider';
import { type Action, useAction } from '../hooks/use-action';

export interface FormLifecycle extends Action {
  /** Leaves without asking "Discard?", by `navigate` or by going back. Later `run` calls do nothing. */
  finish(navigate?: () => void): void;
}

export function useDiscardConfirmation(): () => Promise<boolean> {
  const { t } = useTranslation();
  const { requestConfirmation } = useFeedback();
  return () =>
    requestConfirmation({
      title: t('forms.discardTitle'),
      message: t('forms.discardMessage'),
      confirmLabel: t('forms.discard'),
      cancelLabel: t('forms.keepEditing'),
      isDestructive: true,
    });
}

/** Guards a modal form against a double save and against closing with unsaved input. */
export function useFormLifecycle(
  hasUnsavedInput: boolean,
  onDiscard?: () => Promise<void>,
): FormLifecycle {
  const navigation = useNavigation();
  const confirmDiscard = useDiscardConfirmation();
  const action = useAction();
  const isFinished = useRef(false);

  async function confirmLeaving(): Promise<boolean> {
    if (isFinished.current) return true;
    // Leaving would release the photos that a running save is about to commit.
    if (action.isRunning || !(await confirmDiscard())) return false;
    await onDiscard?.();
    return true;
  }

  usePreventRemove(hasUnsavedInput || action.isRunning, async ({ data }) => {
    if (!(await confirmLeaving())) return;
    isFinished.current = true;
    navigation.dispatch(data.action);
  });

  return {
    isRunning: action.isRunning,
    run(task) {
      if (!isFinished.current) action.run(task);
    },
    finish(navigate = () => navigation.goBack()) {
      isFinished.current = true;
      navigate();
    },
  };
}
