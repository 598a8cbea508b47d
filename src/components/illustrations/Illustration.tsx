import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Rect } from 'react-native-svg';
import { useTheme } from '../../theme/useTheme';
import { SCENES } from './scenes';

export type IllustrationName = keyof typeof SCENES;

const WIDTH = 200;
const HEIGHT = 160;

export function Illustration({ name, height }: { name: IllustrationName; height: number }): ReactElement {
  const { colors } = useTheme();
  const Scene = SCENES[name];
  return (
    <View aria-hidden>
      <Svg width={(height * WIDTH) / HEIGHT} height={height} viewBox={`0 0 ${WIDTH} ${HEIGHT}`}>
        <Circle cx={100} cy={80} r={78} fill={colors.softAccent} />
        <Scene colors={colors} />
        <Rect x={12} y={140} width={176} height={6} rx={3} fill={colors.border} />
      </Svg>
    </View>
  );
}
