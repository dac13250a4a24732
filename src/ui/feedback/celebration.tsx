import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Surface, Text } from 'react-native-paper';
import Animated, {
  Easing,
  type SharedValue,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { Capsule } from '../components/capsule';
import { brandColors, layout, radius, spacing } from '../theme';
import { useFeedback } from './feedback-provider';

const DURATION_MS = 2400;
const PARTICLE_COUNT = 18;
const PARTICLE_COLORS = [brandColors.coral, brandColors.gold, brandColors.teal, '#6FA3E8'];

function Particle({
  index,
  progress,
}: {
  index: number;
  progress: SharedValue<number>;
}): ReactElement {
  const angle = (index / PARTICLE_COUNT) * 2 * Math.PI;
  const distance = 170 + (index % 3) * 55;
  const animatedStyle = useAnimatedStyle(() => ({
    opacity: 1 - progress.get() ** 24,
    transform: [
      { translateX: Math.cos(angle) * distance * progress.get() },
      { translateY: Math.sin(angle) * distance * progress.get() },
      { rotate: `${angle + progress.get() * 4}rad` },
    ],
  }));
  return (
    <Animated.View testID="celebration-particle" style={[styles.particle, animatedStyle]}>
      <Capsule size={28} color={PARTICLE_COLORS[index % PARTICLE_COLORS.length]} />
    </Animated.View>
  );
}

/** Touches pass through, so the celebration never delays the next pull. */
export function Celebration({ seriesName }: { seriesName: string }): ReactElement {
  const { t } = useTranslation();
  const { setCompletedSeriesName } = useFeedback();
  const particleCount = useReducedMotion() ? 0 : PARTICLE_COUNT;
  const progress = useSharedValue(0);

  useEffect(() => {
    progress.set(withTiming(1, { duration: DURATION_MS, easing: Easing.out(Easing.cubic) }));
    const timeoutId = setTimeout(() => setCompletedSeriesName(null), DURATION_MS);
    return () => clearTimeout(timeoutId);
  }, [progress, setCompletedSeriesName]);

  return (
    <View style={[StyleSheet.absoluteFill, layout.center, styles.overlay]}>
      {Array.from({ length: particleCount }, (_, index) => (
        <Particle key={index} index={index} progress={progress} />
      ))}
      <Surface elevation={4} style={styles.card}>
        <Capsule size={88} color={brandColors.gold} />
        <Text variant="headlineSmall" style={layout.centerText}>
          {t('common.seriesCompleted')}
        </Text>
        <Text variant="bodyLarge" style={layout.centerText}>
          {t('common.seriesCompletedDetail', { seriesName })}
        </Text>
      </Surface>
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: { pointerEvents: 'none', padding: spacing.xl },
  particle: { position: 'absolute' },
  card: { alignItems: 'center', gap: spacing.sm, padding: spacing.lg, borderRadius: radius.lg },
});
