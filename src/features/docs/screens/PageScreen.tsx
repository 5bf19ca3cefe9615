import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { Screen } from '../../../components/Screen';
import { PageBody } from '../components/page/PageBody';
import { PageToolbar } from '../components/page/PageToolbar';
import type { PageParams } from '../services/pageTree';

export function PageScreen({ route: { params } }: StaticScreenProps<PageParams>): ReactNode {
  const navigation = useNavigation();
  const goBack = () => navigation.goBack();
  return (
    <Screen header={<PageToolbar {...params} onBack={goBack} onDeleted={goBack} />}>
      <PageBody {...params} onLeave={goBack} />
    </Screen>
  );
}
