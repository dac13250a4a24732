import { subDays } from 'date-fns/subDays';
import { type ReactElement, useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { type CalendarDate, toCalendarDate, toLocalTime } from '../../domain/dates';
import { useToday } from '../hooks/use-today';
import { useFormatter } from '../hooks/use-formatter';
import { CalendarSheet } from './calendar-sheet';
import { ChoiceChip } from './choice-chip';
import { ChipRow, Field } from './field';

/** Edits the form's `date`. */
export function DateField(): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const { value, onChange } = useController<{ date: CalendarDate }>({ name: 'date' }).field;
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const today = useToday();
  const yesterday = toCalendarDate(subDays(toLocalTime(today), 1));

  return (
    <Field label={t('forms.date')}>
      <ChipRow>
        <ChoiceChip
          icon="calendar"
          label={formatDate(value)}
          accessibilityLabel={`${t('forms.date')}: ${formatDate(value)}`}
          onPress={() => {
            Keyboard.dismiss();
            setIsPickerOpen(true);
          }}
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
        <CalendarSheet
          selectedDate={value}
          onSelect={onChange}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </Field>
  );
}
