import type { ReactNode } from 'react';
import Svg, { Circle, Ellipse, Path } from 'react-native-svg';

import { applyOpacity, brandColors, useTheme } from '../../theme';
import { scenes, type Shape } from './scenes';
import { SittingFox } from './SittingFox';

const ASPECT_RATIO = 4 / 3;

export type IllustrationName = keyof typeof scenes;

export function Illustration({
  name,
  height,
}: {
  name: IllustrationName;
  height: number;
}): ReactNode {
  const { colors } = useTheme();
  const { expression, shapes } = scenes[name];
  return (
    <Svg aria-hidden width={height * ASPECT_RATIO} height={height} viewBox="0 0 240 180">
      <Circle cx={120} cy={88} r={84} fill={applyOpacity(colors.accent, 0.1)} />
      <Ellipse cx={120} cy={161} rx={108} ry={7} fill={colors.divider} />
      <SittingFox expression={expression} />
      {shapes.map((shape, index) => (
        <SceneShape key={index} {...shape} />
      ))}
    </Svg>
  );
}

function SceneShape({ path, color, strokeWidth, transform }: Shape): ReactNode {
  const { colors } = useTheme();
  const palette = {
    ...brandColors,
    paper: colors.card,
    line: applyOpacity(colors.textMuted, 0.35),
    muted: colors.textMuted,
  };
  const paint = strokeWidth
    ? { fill: 'none', stroke: palette[color], strokeWidth }
    : { fill: palette[color], stroke: color === 'paper' ? palette.line : 'none', strokeWidth: 1.5 };
  return (
    <Path d={path} transform={transform} strokeLinecap="round" strokeLinejoin="round" {...paint} />
  );
}
