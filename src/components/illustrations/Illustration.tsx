import type { ReactNode } from 'react';
import Svg, { Circle, G } from 'react-native-svg';

import { useTheme } from '../../theme';
import { FoxHead } from './FoxHead';

export type IllustrationName =
  | 'welcome'
  | 'projects'
  | 'tasks'
  | 'chat'
  | 'docs'
  | 'search'
  | 'inbox'
  | 'automations'
  | 'fields'
  | 'members'
  | 'files'
  | 'trash'
  | 'offline'
  | 'error';

export function Illustration({
  name,
  height = 148,
}: {
  name: IllustrationName;
  height?: number;
}): ReactNode {
  const { colors } = useTheme();
  return (
    <Svg aria-hidden width={height} height={height} viewBox="0 0 108 108">
      <Circle cx={54} cy={54} r={54} fill={colors.accentTint} />
      <G transform="translate(22 22)">
        <FoxHead expression={name === 'error' ? 'dizzy' : 'neutral'} />
      </G>
    </Svg>
  );
}
