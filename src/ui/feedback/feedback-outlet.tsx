import { useIsFocused } from '@react-navigation/native';
import { type ReactElement, useEffect } from 'react';
import { Snackbar, Text } from 'react-native-paper';
import { AppDialog } from '../components/app-dialog';
import { radius } from '../theme';
import { Celebration } from './celebration';
import { useFeedback, useFeedbackState } from './feedback-provider';

/** Renders feedback inside the focused screen: on iOS a root-level view sits behind modals. */
export function FeedbackOutlet({ bottomOffset }: { bottomOffset: number }): ReactElement | null {
  const { notice, confirmation, completedSeriesName } = useFeedbackState();
  const { dismissNotice } = useFeedback();
  const isFocused = useIsFocused();

  // A notice follows the user back to earlier screens, but not into a newly opened one.
  useEffect(() => dismissNotice(), [dismissNotice]);
  // A confirmation that is replaced, or whose screen is swiped away, counts as cancelled.
  useEffect(() => {
    if (isFocused) return () => confirmation?.resolve(false);
  }, [isFocused, confirmation]);
  if (!isFocused) return null;

  return (
    <>
      {completedSeriesName !== null && <Celebration seriesName={completedSeriesName} />}
      {notice && (
        <Snackbar
          visible
          duration={Infinity}
          action={notice.action}
          onDismiss={dismissNotice}
          style={{ borderRadius: radius.md }}
          wrapperStyle={{ bottom: bottomOffset, paddingBottom: 0 }}
        >
          {notice.message}
        </Snackbar>
      )}
      {confirmation && (
        <AppDialog
          {...confirmation.request}
          onConfirm={() => confirmation.resolve(true)}
          onCancel={() => confirmation.resolve(false)}
        >
          <Text variant="bodyLarge">{confirmation.request.message}</Text>
        </AppDialog>
      )}
    </>
  );
}
