import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg from 'react-native-svg';

import { FoxHead } from './illustrations/FoxHead';

export function Logo({ size = 34 }: { size?: number }): ReactNode {
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 64 64">
        <FoxHead />
      </Svg>
    </View>
  );
}
