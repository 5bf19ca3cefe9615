import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';

import { useTheme, type ColorName } from '../theme';

export function LockIcon({
  size = 16,
  color = 'textMuted',
}: {
  size?: number;
  color?: ColorName;
}): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <View accessible role="img" aria-label={t('private')}>
      <Svg width={size} height={size} viewBox="0 0 16 16">
        <Path
          d="M5.5 7V4a2.5 2.5 0 0 1 5 0v3"
          fill="none"
          stroke={colors[color]}
          strokeWidth={1.3}
        />
        <Rect x={2.75} y={6.25} width={10.5} height={9} rx={2} fill={colors[color]} />
      </Svg>
    </View>
  );
}
