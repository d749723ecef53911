import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Ellipse, G, Path, Rect } from 'react-native-svg';

const VIEW_WIDTH = 300;
const VIEW_HEIGHT = 250;
const PANEL_OFFSETS = [0, 80, 160];
const SPARKLE = 'M0-20Q3-3 20 0Q3 3 0 20Q-3 3-20 0Q-3-3 0-20Z';

function Panel({ offset }: { offset: number }): ReactNode {
  return (
    <G transform={`translate(${52 + offset} 100) skewX(-19)`}>
      <Rect x={-2} y={-2} width={78} height={114} rx={4} fill="#E8ECF2" />
      <Rect x={1} y={1} width={72} height={108} rx={2} fill="#22407C" />
      <Path d="M1 1H54L1 74Z" fill="#44619B" />
      <Path d="M25 1V109M49 1V109M1 28H73M1 55H73M1 82H73" stroke="#E8ECF2" strokeWidth={1.8} />
    </G>
  );
}

export function SolarPanels({ width }: { width: number }): ReactNode {
  return (
    <View aria-hidden>
      <Svg
        width={width}
        height={(width * VIEW_HEIGHT) / VIEW_WIDTH}
        viewBox={`0 0 ${VIEW_WIDTH} ${VIEW_HEIGHT}`}
      >
        <Circle cx={204} cy={90} r={86} fill="#FFD500" opacity={0.24} />
        <Circle cx={204} cy={90} r={62} fill="#FFD500" />
        <Ellipse cx={152} cy={234} rx={142} ry={12} fill="#8C7A4B" opacity={0.15} />
        <Path
          d="M48 208V232M240 208V232M274 130V222"
          stroke="#8C8672"
          strokeWidth={6}
          strokeLinecap="round"
        />
        {PANEL_OFFSETS.map((offset) => (
          <Panel key={offset} offset={offset} />
        ))}
        <Path d={SPARKLE} transform="translate(234 131)" fill="#FFFFFF" />
        <Path d={SPARKLE} transform="translate(207 161) scale(0.55)" fill="#FFFFFF" />
      </Svg>
    </View>
  );
}
