import { StackActions, useNavigation, type StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryView } from '../../../components/QueryView';
import { Screen } from '../../../components/Screen';
import { sizes } from '../../../theme';
import { ConversationDetails } from '../components/details/ConversationDetails';
import { useConversationQuery } from '../../chat/hooks/useConversationQuery';

export function ConversationDetailsScreen({
  route,
}: StaticScreenProps<{ conversationId: string }>): ReactNode {
  const { t } = useTranslation('conversations');
  const navigation = useNavigation();
  const query = useConversationQuery(route.params.conversationId);
  return (
    <Screen title={t('details.title')} maxWidth={sizes.listWidth}>
      <QueryView query={query}>
        {(conversation) => (
          <ConversationDetails
            conversation={conversation}
            onRemoved={() => navigation.dispatch(StackActions.popToTop())}
          />
        )}
      </QueryView>
    </Screen>
  );
}
