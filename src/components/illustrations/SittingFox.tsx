import type { ReactNode } from 'react';
import { G, Path } from 'react-native-svg';

import { brandColors } from '../../theme';
import { FoxHead, type FoxExpression } from './FoxHead';

/** Occupies the left half of an illustration. */
export function SittingFox({ expression }: { expression: FoxExpression }): ReactNode {
  return (
    <>
      <Path id="tail" d="M60 160 28 151 11 122l8-34 25 24 16 24z" fill={brandColors.orange} />
      <Path id="tail-tip" d="M19 88l-6.5 28 9-6 5 9 4-11 11 1.6z" fill={brandColors.peach} />
      <Path id="haunches" d="M48 160l-2-18 16-18h40l16 18-2 18z" fill={brandColors.rust} />
      <Path id="body" d="M62 88h40l5 30-7 42H64l-7-42z" fill={brandColors.darkOrange} />
      <Path id="chest" d="M66 92h32l-1 20-15 26-15-26z" fill={brandColors.peach} />
      <Path id="paws" d="M62.3 150H80v10H60zM101.7 150H84v10h20z" fill={brandColors.brown} />
      <Path id="leg-gap" d="M82 138l2 12v10h-4v-10z" fill={brandColors.rust} />
      <G transform="translate(40.4 28) scale(1.3)">
        <Path
          id="jaw"
          d="M6 35.6 32 58.7l26-23.1"
          fill="none"
          stroke={brandColors.orange}
          strokeWidth={2}
        />
        <FoxHead expression={expression} />
      </G>
    </>
  );
}
