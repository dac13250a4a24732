import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from 'react-native-paper';
import Animated, { type DerivedValue, useAnimatedStyle } from 'react-native-reanimated';
import { getCenter, type Pose } from '../../../domain/placement';
import { brandColors, layout, MIN_TOUCH_TARGET, radius } from '../../../ui/theme';
import { getHandlePosition, getOutlineSize, type Toy } from './touch-geometry';

interface SelectionOverlayProps {
  selectedToy: DerivedValue<Toy | null>;
  gesturePose: DerivedValue<Pose | null>;
  pointsPerUnit: number;
}

/** The selected toy's outline and handle. The canvas gesture does their hit testing. */
export function SelectionOverlay({
  selectedToy,
  gesturePose,
  pointsPerUnit,
}: SelectionOverlayProps): ReactElement {
  const targetSize = MIN_TOUCH_TARGET / pointsPerUnit;

  const outlineStyle = useAnimatedStyle(() => {
    const restingToy = selectedToy.get();
    if (!restingToy) return { opacity: 0 };
    const toy = { ...restingToy, ...gesturePose.get() };
    const { x, y } = getCenter(toy);
    const { width, height } = getOutlineSize(toy, targetSize);
    return {
      opacity: 1,
      width: width * pointsPerUnit,
      height: height * pointsPerUnit,
      transform: [
        { translateX: (x - width / 2) * pointsPerUnit },
        { translateY: (y - height / 2) * pointsPerUnit },
        { rotate: `${toy.rotation}rad` },
      ],
    };
  });

  const handleStyle = useAnimatedStyle(() => {
    const restingToy = selectedToy.get();
    if (!restingToy) return { opacity: 0 };
    const toy = { ...restingToy, ...gesturePose.get() };
    const { x, y } = getHandlePosition(toy, restingToy, targetSize);
    return {
      opacity: 1,
      transform: [{ translateX: x * pointsPerUnit }, { translateY: y * pointsPerUnit }],
    };
  });

  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.overlay]}>
      <Animated.View style={[styles.outline, outlineStyle]} />
      <Animated.View testID="selection-handle" style={[layout.center, styles.handle, handleStyle]}>
        <View style={[layout.center, styles.handleIcon]}>
          <Icon source="arrow-top-left-bottom-right" size={16} color={brandColors.ink} />
        </View>
      </Animated.View>
    </View>
  );
}

// Light with a dark edge, so that the marks show on any background.
const DARK_EDGE = '0 0 0 1px rgba(46, 36, 32, 0.55)';

const styles = StyleSheet.create({
  overlay: { pointerEvents: 'none' },
  outline: {
    position: 'absolute',
    borderWidth: 2,
    borderColor: brandColors.cream,
    borderRadius: radius.sm,
    boxShadow: DARK_EDGE,
  },
  handle: {
    position: 'absolute',
    left: -MIN_TOUCH_TARGET / 2,
    top: -MIN_TOUCH_TARGET / 2,
    width: MIN_TOUCH_TARGET,
    height: MIN_TOUCH_TARGET,
  },
  handleIcon: {
    width: 26,
    height: 26,
    borderRadius: radius.full,
    backgroundColor: brandColors.cream,
    boxShadow: DARK_EDGE,
  },
});
