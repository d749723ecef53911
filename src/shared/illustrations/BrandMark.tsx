import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Path, Rect } from 'react-native-svg';

const RAY_ANGLES = [0, 45, 90, 135, 180, 225, 270, 315];

/** The app icon; assets/icon.svg has the same drawing. */
export function BrandMark({ size }: { size: number }): ReactNode {
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="-512 -512 1024 1024">
        <Rect x={-512} y={-512} width={1024} height={1024} rx={300} fill="#FFD500" />
        {RAY_ANGLES.map((angle) => (
          <Path
            key={angle}
            d="M215 0H295"
            transform={`rotate(${angle})`}
            stroke="#1C1C1E"
            strokeWidth={52}
            strokeLinecap="round"
          />
        ))}
        <Circle r={150} fill="#1C1C1E" />
        <Path d="M0-100Q12-12 100 0Q12 12 0 100Q-12 12-100 0Q-12-12 0-100Z" fill="#FFD500" />
      </Svg>
    </View>
  );
}
