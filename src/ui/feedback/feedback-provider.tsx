import {
  createContext,
  type PropsWithChildren,
  type ReactElement,
  useEffect,
  useMemo,
  useState,
} from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, Keyboard } from 'react-native';
import { useRequiredContext } from '../contexts';
import { getErrorMessage } from '../strings/error-message';

const NOTICE_DURATION_MS = 6000;

interface NoticeAction {
  label: string;
  onPress(): void;
}

interface ConfirmationRequest {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

interface Feedback {
  showNotice(message: string, action?: NoticeAction): void;
  showError(error: unknown): void;
  dismissNotice(): void;
  requestConfirmation(request: ConfirmationRequest): Promise<boolean>;
  /** Null dismisses the celebration. */
  setCompletedSeriesName(seriesName: string | null): void;
}

interface FeedbackState {
  notice: { message: string; action?: NoticeAction } | null;
  confirmation: { request: ConfirmationRequest; resolve(isConfirmed: boolean): void } | null;
  completedSeriesName: string | null;
}

const FeedbackContext = createContext<Feedback | null>(null);
const FeedbackStateContext = createContext<FeedbackState | null>(null);

/** Holds feedback above the navigator, so that a notice outlives the modal that raised it. */
export function FeedbackProvider({ children }: PropsWithChildren): ReactElement {
  const { t } = useTranslation();
  const [notice, setNotice] = useState<FeedbackState['notice']>(null);
  const [confirmation, setConfirmation] = useState<FeedbackState['confirmation']>(null);
  const [completedSeriesName, setCompletedSeriesName] = useState<string | null>(null);

  // The snackbar's own timeout would restart on every screen that the user opens.
  useEffect(() => {
    if (notice === null) return;
    const timeoutId = setTimeout(() => setNotice(null), NOTICE_DURATION_MS);
    return () => clearTimeout(timeoutId);
  }, [notice]);

  const feedback = useMemo((): Feedback => {
    function showNotice(message: string, action?: NoticeAction): void {
      setNotice({ message, action });
      // VoiceOver has no live regions.
      AccessibilityInfo.announceForAccessibility(message);
    }
    return {
      showNotice,
      setCompletedSeriesName,
      showError: (error) => showNotice(getErrorMessage(t, error)),
      dismissNotice: () => setNotice(null),
      requestConfirmation(request) {
        Keyboard.dismiss();
        const answer = new Promise<boolean>((resolve) => setConfirmation({ request, resolve }));
        return answer.finally(() =>
          setConfirmation((current) => (current?.request === request ? null : current)),
        );
      },
    };
  }, [t]);

  return (
    <FeedbackContext value={feedback}>
      <FeedbackStateContext value={{ notice, confirmation, completedSeriesName }}>
        {children}
      </FeedbackStateContext>
    </FeedbackContext>
  );
}

export function useFeedback(): Feedback {
  return useRequiredContext(FeedbackContext);
}

export function useFeedbackState(): FeedbackState {
  return useRequiredContext(FeedbackStateContext);
}
