import type { ReactElement } from 'react';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';
import { brandColors } from '../theme';

interface CapsuleProps {
  size: number;
  color?: string;
  tiltDegrees?: number;
}

/** The two-tone capsule motif. */
export function Capsule({
  size,
  color = brandColors.coral,
  tiltDegrees = -18,
}: CapsuleProps): ReactElement {
  return (
    <Svg width={size} height={size} viewBox="0 0 100 100" aria-hidden>
      <G transform={`rotate(${tiltDegrees} 50 50)`}>
        <Circle cx={50} cy={50} r={43.5} fill={brandColors.cream} stroke={color} strokeWidth={3} />
        <Path d="M5 50a45 45 0 0 0 90 0z" fill={color} />
        <Path d="M94 59A45 45 0 0 1 25 87.400C52 92 76 80 82 59z" fill="#000" opacity={0.1} />
        <Rect x={2} y={46} width={96} height={10} rx={5} fill={color} />
        <Rect x={2} y={46} width={96} height={10} rx={5} fill="#FFF" opacity={0.25} />
        <Path
          d="M20 36a33 33 0 0 1 22-18"
          fill="none"
          stroke={color}
          strokeOpacity={0.35}
          strokeWidth={5}
          strokeLinecap="round"
        />
      </G>
    </Svg>
  );
}
