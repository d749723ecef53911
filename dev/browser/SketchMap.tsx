import type { ReactNode } from 'react';
import Svg, { Circle, Path, Rect } from 'react-native-svg';

/** A drawing in place of the native map. */
export function SketchMap(): ReactNode {
  return (
    <Svg width="100%" height="100%" viewBox="0 0 350 160" preserveAspectRatio="xMidYMid slice">
      <Rect width={350} height={160} fill="#ECE8DC" />
      <Path d="M232 8h84l10 48h-90z" fill="#CFE6C6" />
      <Path d="M0 112q50-22 76 12t-6 36H0z" fill="#BFE0F7" />
      <Path
        d="M0 84l350-20M110 0l14 160M214 0l12 160M120 126l230-8"
        stroke="#FFFFFF"
        strokeWidth={9}
      />
      <Path d="M175 88c-24-26-16-46 0-46s24 20 0 46z" fill="#B22921" />
      <Circle cx={175} cy={58} r={5} fill="#FFFFFF" />
    </Svg>
  );
}
