import type { ReactNode } from 'react';

import { NoAccessView } from '../components/NoAccessView';
import { Screen } from '../components/Screen';

export function NoAccessScreen(): ReactNode {
  return (
    <Screen>
      <NoAccessView />
    </Screen>
  );
}
