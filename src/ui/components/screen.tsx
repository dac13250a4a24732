import { useNavigation } from '@react-navigation/native';
import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { Portal, Text } from 'react-native-paper';
import { SafeAreaProvider, SafeAreaView } from 'react-native-safe-area-context';
import { FeedbackOutlet } from '../feedback/feedback-outlet';
import { FLOATING_BUTTON_CLEARANCE, layout, spacing, useAppTheme } from '../theme';
import { AppIconButton } from './buttons';
import { Capsule } from './capsule';
import { KeyboardSpacer } from './keyboard-spacer';

interface ScreenFrameProps extends PropsWithChildren {
  title: string;
  leading: 'logo' | 'back' | 'close';
  trailing?: ReactNode;
  /** Main actions, within reach of the thumb. */
  footer?: ReactNode;
  /** Lifts the snackbar above a floating button. */
  hasFloatingButton?: boolean;
  /** Keeps `footer` and the snackbar above the keyboard. */
  avoidsKeyboard?: boolean;
}

function LeadingControl({ leading }: Pick<ScreenFrameProps, 'leading'>): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (leading === 'logo') {
    return (
      <View style={styles.logo}>
        <Capsule size={28} />
      </View>
    );
  }
  const icon = leading === 'back' ? 'arrow-left' : 'close';
  return (
    <AppIconButton icon={icon} label={t(`common.${leading}`)} onPress={() => navigation.goBack()} />
  );
}

/**
 * The frame of every route. A native modal needs its own gesture root, safe area, portal host and
 * snackbar.
 */
export function Screen({
  title,
  leading,
  trailing,
  footer,
  hasFloatingButton = false,
  avoidsKeyboard = false,
  children,
}: ScreenFrameProps): ReactElement {
  const { colors } = useAppTheme();
  return (
    <GestureHandlerRootView style={[layout.fill, { backgroundColor: colors.background }]}>
      <SafeAreaProvider>
        <Portal.Host>
          <SafeAreaView style={layout.fill}>
            <View style={styles.header}>
              <LeadingControl leading={leading} />
              <Text
                role="heading"
                variant="titleLarge"
                numberOfLines={1}
                maxFontSizeMultiplier={1.1}
                style={layout.fill}
              >
                {title}
              </Text>
              {trailing}
            </View>
            <View style={layout.fill}>
              {children}
              <FeedbackOutlet
                bottomOffset={hasFloatingButton ? FLOATING_BUTTON_CLEARANCE - spacing.md : 0}
              />
            </View>
            {footer && (
              <View style={[styles.footer, { borderColor: colors.outlineVariant }]}>{footer}</View>
            )}
            {avoidsKeyboard && <KeyboardSpacer />}
          </SafeAreaView>
        </Portal.Host>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 56,
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
  },
  logo: { marginLeft: spacing.sm, marginRight: spacing.xs },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderTopWidth: StyleSheet.hairlineWidth,
  },
});
