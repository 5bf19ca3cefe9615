import type { ReactNode } from 'react';

import type { Message } from '../../../../api/generated';
import { Card } from '../../../../components/Card';
import { spacing, useTheme } from '../../../../theme';
import { MessagePreview } from '../MessagePreview';

export function QuotedMessage({ message }: { message: Message }): ReactNode {
  const { colors } = useTheme();
  return (
    <Card style={{ padding: spacing.md, borderColor: colors.border }}>
      <MessagePreview message={message} />
    </Card>
  );
}
