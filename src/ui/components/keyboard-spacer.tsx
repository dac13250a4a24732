import type { ReactElement } from 'react';
import { useReanimatedKeyboardAnimation } from 'react-native-keyboard-controller';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/** Takes the keyboard's height. KeyboardAvoidingView mismeasures a modal that is still opening. */
export function KeyboardSpacer(): ReactElement {
  const { height: keyboardOffset } = useReanimatedKeyboardAnimation();
  const { bottom } = useSafeAreaInsets();
  const style = useAnimatedStyle(() => ({ height: Math.max(0, -keyboardOffset.get() - bottom) }));
  return <Animated.View style={style} />;
}
