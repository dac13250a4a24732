import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { Field } from './field';
import { UncontrolledInput, type UncontrolledInputProps } from './uncontrolled-input';

export interface TextFieldProps extends Partial<UncontrolledInputProps> {
  /** The field's name in the enclosing form. */
  name: string;
  label: string;
  hint?: string;
}

export function TextField({
  name,
  label,
  hint,
  value,
  onChangeText,
  ...inputProps
}: TextFieldProps): ReactElement {
  const {
    field: { ref, value: fieldValue, onChange },
    fieldState,
  } = useController<Record<string, string>>({ name });
  return (
    <Field label={label} hint={hint} errorMessage={fieldState.error?.message}>
      <UncontrolledInput
        ref={ref}
        accessibilityLabel={label}
        value={value ?? fieldValue}
        error={fieldState.invalid}
        onChangeText={(text) => {
          onChange(text);
          onChangeText?.(text);
        }}
        {...inputProps}
      />
    </Field>
  );
}
