import type { ReactNode } from 'react';
import { Text } from 'react-native';

import { AppText, type AppTextProps } from '../../../components/AppText';
import { fontFamilies, useTheme } from '../../../theme';
import { buildExcerptSegments } from '../services/matching';

interface HighlightedTextProps extends AppTextProps {
  text: string;
  terms: string[];
}

export function HighlightedText({ text, terms, ...textProps }: HighlightedTextProps): ReactNode {
  const { colors } = useTheme();
  const matchStyle = {
    color: colors.accentText,
    backgroundColor: colors.accentTint,
    fontFamily: fontFamilies.semibold,
  };
  return (
    <AppText numberOfLines={2} {...textProps}>
      {buildExcerptSegments(text, terms).map((segment, index) =>
        segment.isMatch ? (
          <Text key={index} style={matchStyle}>
            {segment.text}
          </Text>
        ) : (
          segment.text
        ),
      )}
    </AppText>
  );
}
