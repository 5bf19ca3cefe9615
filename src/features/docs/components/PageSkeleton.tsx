import type { ReactNode } from 'react';

import { Skeleton } from '../../../components/Skeleton';
import { SplitLayout } from '../../../components/SplitLayout';

export function PageSkeleton({ hasSidebar = false }: { hasSidebar?: boolean }): ReactNode {
  const page = <Skeleton variant="text" count={3} />;
  return hasSidebar ? <SplitLayout list={<Skeleton />} detail={page} /> : page;
}
