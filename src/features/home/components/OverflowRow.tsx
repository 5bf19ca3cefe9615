import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/Button';
import { Divider } from '../../../components/Divider';

interface OverflowRowProps {
  /** The number of rows that a card omits. Renders nothing unless it is positive. */
  hiddenCount: number;
  onPress: () => void;
}

export function OverflowRow({ hiddenCount, onPress }: OverflowRowProps): ReactNode {
  const { t } = useTranslation('home');
  if (hiddenCount <= 0) return null;
  return (
    <>
      <Divider />
      <Button variant="link" label={t('more', { count: hiddenCount })} onPress={onPress} />
    </>
  );
}
