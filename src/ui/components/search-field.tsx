import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon } from 'react-native-paper';
import { UncontrolledInput } from '../forms/uncontrolled-input';
import { MIN_TOUCH_TARGET, radius, spacing, useAppTheme } from '../theme';
import { AppIconButton } from './buttons';

interface SearchFieldProps {
  value: string;
  placeholder: string;
  onChangeText(text: string): void;
}

export function SearchField({ value, placeholder, onChangeText }: SearchFieldProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  return (
    <View style={styles.container}>
      <UncontrolledInput
        accessibilityLabel={t('common.search')}
        value={value}
        placeholder={placeholder}
        returnKeyType="search"
        maxFontSizeMultiplier={1.2}
        autoCapitalize="none"
        outlineStyle={styles.outline}
        contentStyle={styles.text}
        style={{ height: 48, backgroundColor: colors.surface }}
        onChangeText={onChangeText}
      />
      <View style={styles.icon}>
        <Icon source="magnify" size={22} color={colors.onSurfaceVariant} />
      </View>
      {value !== '' && (
        <View style={styles.clearButton}>
          <AppIconButton
            icon="close-circle"
            size={20}
            label={t('common.clearSearch')}
            onPress={() => onChangeText('')}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { justifyContent: 'center' },
  outline: { borderRadius: radius.full },
  text: { paddingHorizontal: MIN_TOUCH_TARGET },
  icon: { position: 'absolute', left: spacing.md, pointerEvents: 'none' },
  clearButton: { position: 'absolute', right: 2 },
});
