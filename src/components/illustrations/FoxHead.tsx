import type { ReactNode } from 'react';
import { Circle, Path } from 'react-native-svg';

import { brandColors, useTheme } from '../../theme';

const CLOSED_EYE_PATHS = {
  happy: 'M18.5 33q3.5-5 7 0M38.5 33q3.5-5 7 0',
  asleep: 'M18.5 31q3.5 4 7 0M38.5 31q3.5 4 7 0',
  wincing: 'M19.5 29l5 3-5 3M44.5 29l-5 3 5 3',
};

export type FoxExpression = 'neutral' | keyof typeof CLOSED_EYE_PATHS;

/** The logo's shapes, in a 64 × 64 coordinate system. */
export function FoxHead({ expression = 'neutral' }: { expression?: FoxExpression }): ReactNode {
  // Cream is indistinguishable from the light theme's background.
  const muzzleColor = useTheme().isDark ? brandColors.cream : brandColors.peach;
  return (
    <>
      <Path d="M8 5 25 18h14L56 5l3 30-27 24L5 35z" fill={brandColors.orange} />
      <Path d="M12 13l8 7-9 7zM52 13l-8 7 9 7z" fill={brandColors.rust} />
      <Path d="M5 35l18 3 9 21zM59 35l-18 3-9 21z" fill={muzzleColor} />
      <Path d="M27.5 53h9L32 60z" fill={brandColors.brown} />
      {expression === 'neutral' ? (
        <>
          <Circle cx={22} cy={32} r={2.6} fill={brandColors.charcoal} />
          <Circle cx={42} cy={32} r={2.6} fill={brandColors.charcoal} />
        </>
      ) : (
        <Path
          d={CLOSED_EYE_PATHS[expression]}
          fill="none"
          stroke={brandColors.charcoal}
          strokeWidth={2}
          strokeLinecap="round"
        />
      )}
    </>
  );
}
