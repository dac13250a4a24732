import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Modal, Portal } from 'react-native-paper';
import { Calendar, en, ja, registerTranslation } from 'react-native-paper-dates';
import { type CalendarDate, toCalendarDate, toLocalTime } from '../../domain/dates';
import { AppButton } from '../components/buttons';
import { useToday } from '../hooks/use-today';
import { radius, spacing, useAppTheme } from '../theme';

registerTranslation('en', en);
registerTranslation('ja', ja);

const FIRST_YEAR = 1965;

interface CalendarSheetProps {
  selectedDate: CalendarDate;
  onSelect(date: CalendarDate): void;
  onClose(): void;
}

/** A calendar at the bottom of the screen. Tapping a day selects it and closes the sheet. */
export function CalendarSheet({
  selectedDate,
  onSelect,
  onClose,
}: CalendarSheetProps): ReactElement {
  const { t, i18n } = useTranslation();
  const { colors } = useAppTheme();
  const lastYear = toLocalTime(useToday()).getFullYear() + 1;
  return (
    <Portal>
      <Modal
        visible
        overlayAccessibilityLabel={t('common.cancel')}
        style={styles.container}
        onDismiss={onClose}
      >
        <View
          role="dialog"
          aria-label={t('forms.date')}
          style={[styles.sheet, { backgroundColor: colors.surface }]}
        >
          <Calendar
            mode="single"
            locale={i18n.language}
            date={toLocalTime(selectedDate)}
            startYear={FIRST_YEAR}
            endYear={lastYear}
            onChange={({ date }) => {
              if (date) onSelect(toCalendarDate(date));
              onClose();
            }}
          />
          <AppButton onPress={onClose}>{t('common.cancel')}</AppButton>
        </View>
      </Modal>
    </Portal>
  );
}

const styles = StyleSheet.create({
  container: { justifyContent: 'flex-end' },
  sheet: { height: 492, paddingVertical: spacing.xs, borderRadius: radius.lg, overflow: 'hidden' },
});
