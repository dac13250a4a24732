import { type ReactElement, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { TextInput } from 'react-native-paper';
import { useSettings } from '../contexts';
import { TextField, type TextFieldProps } from './text-field';

interface AmountFieldProps extends TextFieldProps {
  /** The amount that an empty value stands for. It is displayed until the user types. */
  defaultAmount?: number;
}

export function AmountField({ defaultAmount, ...props }: AmountFieldProps): ReactElement {
  const { currencySymbol } = useSettings();
  const text = useWatch<Record<string, string>>({ name: props.name });
  const [hasTyped, setHasTyped] = useState(false);
  const defaultText = defaultAmount?.toString() ?? '';
  return (
    <TextField
      inputMode="numeric"
      selectTextOnFocus
      value={text === '' && !hasTyped ? defaultText : undefined}
      placeholder={defaultText}
      left={<TextInput.Affix text={currencySymbol} />}
      onChangeText={() => setHasTyped(true)}
      {...props}
    />
  );
}

/** Edits the form's `totalKinds`. */
export function TotalKindsField(): ReactElement {
  const { t } = useTranslation();
  return (
    <TextField
      name="totalKinds"
      label={t('forms.totalKinds')}
      hint={t('forms.totalKindsHint')}
      inputMode="numeric"
    />
  );
}
