import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import type { Project } from '../../../api/generated';
import { Badge } from '../../../components/Badge';
import { Button } from '../../../components/Button';
import { IconButton } from '../../../components/IconButton';
import { useLayout } from '../../../theme';
import { useConversationQuery } from '../../chat/hooks/useConversationQuery';
import { getBadgeCount } from '../../conversations/services/unread';
import { ProjectMenu } from '../../projects/components/ProjectMenu';
import { PROJECT_ROUTE_ICONS } from '../../projects/services/projectRoutes';
import { FilterControl } from './filter/FilterControl';

/** The header's width without its title, when every button has its label. */
const LABELLED_HEADER_WIDTH = { private: 580, public: 440 };
const AVERAGE_TITLE_CHARACTER_WIDTH = 14;
const LINKS_MIN_WIDTH = 420;

const LINKED_ROUTES = ['ProjectFields', 'Automations', 'ProjectMembers'] as const;

interface ProjectHeaderActionsProps {
  project: Project;
  /** The header's width. */
  width: number;
  isChatOpen: boolean;
  onToggleChat: () => void;
}

/** The buttons lose their labels before the title truncates. A phone has the links in its menu. */
export function ProjectHeaderActions({
  project,
  width,
  isChatOpen,
  onToggleChat,
}: ProjectHeaderActionsProps): ReactNode {
  const { t } = useTranslation('views');
  const navigation = useNavigation();
  const { isCompact } = useLayout();
  const { fontScale } = useWindowDimensions();
  const { data: conversation } = useConversationQuery(project.conversationId);
  const unreadCount = conversation ? getBadgeCount(conversation) : 0;
  const chatLabel =
    unreadCount > 0 ? t('header.unreadChat', { count: unreadCount }) : t('header.chat');
  const labelledWidth =
    LABELLED_HEADER_WIDTH[project.isPrivate ? 'private' : 'public'] +
    project.name.length * AVERAGE_TITLE_CHARACTER_WIDTH;
  const hasLabels = !isCompact && width >= labelledWidth * fontScale;
  const hasLinks = !isCompact && width >= LINKS_MIN_WIDTH;
  const routes = LINKED_ROUTES.filter((route) => route !== 'ProjectMembers' || project.isPrivate);

  return (
    <>
      {hasLinks &&
        routes.map((route) => {
          const buttonProps = {
            icon: PROJECT_ROUTE_ICONS[route],
            label: t(`header.${route}`),
            onPress: () => navigation.navigate(route, { projectId: project.id }),
          };
          return hasLabels ? (
            <Button key={route} variant="ghost" {...buttonProps} />
          ) : (
            <IconButton key={route} {...buttonProps} />
          );
        })}
      {isCompact && <FilterControl projectId={project.id} isLabelHidden />}
      {hasLabels ? (
        <View>
          <Button
            variant={isChatOpen ? 'tinted' : 'ghost'}
            icon="chatbubbles-outline"
            label={t('header.chat')}
            aria-label={chatLabel}
            aria-expanded={isChatOpen}
            onPress={onToggleChat}
          />
          <Badge count={unreadCount} style={styles.badge} />
        </View>
      ) : (
        <IconButton
          icon="chatbubbles-outline"
          label={chatLabel}
          aria-expanded={isCompact ? undefined : isChatOpen}
          isActive={isChatOpen}
          badgeCount={unreadCount}
          onPress={onToggleChat}
        />
      )}
      <ProjectMenu project={project} />
    </>
  );
}

const styles = StyleSheet.create({
  badge: { position: 'absolute', top: -2, right: -4, pointerEvents: 'none' },
});
