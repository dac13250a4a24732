import { subDays } from 'date-fns/subDays';
import { type ReactElement, useMemo, useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { DatePickerModal, en, ja, registerTranslation } from 'react-native-paper-dates';
import { type CalendarDate, toCalendarDate, toLocalTime } from '../../domain/dates';
import { useToday } from '../hooks/use-today';
import { useFormatter } from '../hooks/use-formatter';
import { ChoiceChip } from './choice-chip';
import { ChipRow, Field } from './field';

registerTranslation('en', en);
registerTranslation('ja', ja);

const FIRST_YEAR = 1965;

/** Edits the form's `date`. */
export function DateField(): ReactElement {
  const { t, i18n } = useTranslation();
  const { formatDate } = useFormatter();
  const { value, onChange } = useController<{ date: CalendarDate }>({ name: 'date' }).field;
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  // A new Date object would make the picker drop the day that the user has tapped.
  const pickerDate = useMemo(() => toLocalTime(value), [value]);
  const today = useToday();
  const yesterday = toCalendarDate(subDays(toLocalTime(today), 1));
  const lastYear = toLocalTime(today).getFullYear() + 1;

  return (
    <Field label={t('forms.date')}>
      <ChipRow>
        <ChoiceChip
          icon="calendar"
          label={formatDate(value)}
          accessibilityLabel={`${t('forms.date')}: ${formatDate(value)}`}
          onPress={() => setIsPickerOpen(true)}
        />
        <ChoiceChip
          label={t('forms.today')}
          isSelected={value === today}
          onPress={() => onChange(today)}
        />
        <ChoiceChip
          label={t('forms.yesterday')}
          isSelected={value === yesterday}
          onPress={() => onChange(yesterday)}
        />
      </ChipRow>
      {isPickerOpen && (
        <DatePickerModal
          visible
          mode="single"
          locale={i18n.language}
          date={pickerDate}
          startYear={FIRST_YEAR}
          endYear={lastYear}
          validRange={{
            startDate: new Date(FIRST_YEAR, 0, 1),
            endDate: new Date(lastYear, 11, 31),
          }}
          saveLabel={t('common.done')}
          onDismiss={() => setIsPickerOpen(false)}
          onConfirm={({ date }) => {
            if (date) onChange(toCalendarDate(date));
            setIsPickerOpen(false);
          }}
        />
      )}
    </Field>
  );
}
