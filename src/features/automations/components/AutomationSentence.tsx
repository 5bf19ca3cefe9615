import type { ReactNode } from 'react';

import { AppText } from '../../../components/AppText';

/** `parts` is a result of `buildSentenceParts`. */
export function AutomationSentence({ parts }: { parts: readonly string[] }): ReactNode {
  return (
    <AppText numberOfLines={5}>
      {parts.map((text, index) =>
        index % 2 === 0 ? (
          text
        ) : (
          <AppText key={index} variant="bodyStrong">
            {text}
          </AppText>
        ),
      )}
    </AppText>
  );
}
