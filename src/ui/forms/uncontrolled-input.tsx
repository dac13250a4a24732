import { type ReactElement, type Ref, useState } from 'react';
import { TextInput as NativeTextInput, StyleSheet } from 'react-native';
import { TextInput, type TextInputProps } from 'react-native-paper';
import { radius, useAppTheme } from '../theme';

export interface UncontrolledInputProps extends Omit<TextInputProps, 'ref' | 'label'> {
  ref?: Ref<NativeTextInput>;
  value: string;
  onChangeText(text: string): void;
}

/**
 * Writing `value` back into a native input breaks Japanese composition on iOS. This input is never
 * rewritten: it remounts when `value` changes by any means other than typing.
 */
export function UncontrolledInput({
  value,
  onChangeText,
  ...props
}: UncontrolledInputProps): ReactElement {
  const { colors } = useAppTheme();
  const [input, setInput] = useState({ key: 0, initialText: value });
  const [typedText, setTypedText] = useState(value);
  const [previousValue, setPreviousValue] = useState(value);

  if (value !== previousValue) {
    setPreviousValue(value);
    if (value !== typedText) {
      setTypedText(value);
      setInput({ key: input.key + 1, initialText: value });
    }
  }

  return (
    <TextInput
      key={input.key}
      mode="outlined"
      defaultValue={input.initialText}
      // Paper passes its own copy of the text as `value`, even to an uncontrolled input.
      render={(nativeProps) => <NativeTextInput {...nativeProps} value={undefined} />}
      autoCorrect={false}
      returnKeyType="done"
      placeholderTextColor={colors.onSurfaceVariant}
      outlineStyle={styles.outline}
      style={{ backgroundColor: colors.surface }}
      onChangeText={(text) => {
        setTypedText(text);
        onChangeText(text);
      }}
      {...props}
    />
  );
}

const styles = StyleSheet.create({ outline: { borderRadius: radius.md } });
