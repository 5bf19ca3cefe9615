import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '../../../../components/AppText';
import { Icon, type IconName } from '../../../../components/Icon';
import { useWorkspace, useWorkspaceList } from '../../../../contexts/WorkspaceContext';
import { useOpenLink } from '../../../../contexts/LinkContext';
import { usePageScope, useScopedTask } from '../../../../sync';
import { parseLink } from '../../../../utils/links';

/** A link to a task or page of this workspace shows its current title, from the user's own cache. */
export function MessageLink({ url, text }: { url: string; text: string }): ReactNode {
  const openLink = useOpenLink();
  const workspace = useWorkspace();
  const target = parseLink(url);
  const hasTitle =
    (target?.type === 'task' || target?.type === 'page') && target.workspaceId === workspace.id;

  return (
    <AppText
      role="link"
      color="accentText"
      weight={hasTitle ? 'semibold' : 'regular'}
      style={!hasTitle && styles.underlined}
      onPress={() => openLink(url)}
    >
      {!hasTitle && text}
      {hasTitle && target.type === 'task' && <TaskLinkLabel {...target} />}
      {hasTitle && target.type === 'page' && <PageLinkLabel {...target} />}
    </AppText>
  );
}

function TaskLinkLabel(ids: { projectId: string; taskId: string }) {
  const { data: projects } = useWorkspaceList('projects');
  const canRead = projects?.some((project) => project.id === ids.projectId);
  return canRead ? <TaskTitle {...ids} /> : <NoAccessLabel />;
}

function TaskTitle({ projectId, taskId }: { projectId: string; taskId: string }) {
  const { t } = useTranslation('chat');
  const { data } = useScopedTask(projectId, taskId);
  const fallback = t(data ? 'reference.taskDeleted' : 'reference.task');
  return <IconLabel icon="checkbox-outline" text={data?.task?.title ?? fallback} />;
}

function PageLinkLabel(ids: { spaceId: string; pageId: string }) {
  return useWorkspace().permissions.canUseDocs ? <PageTitle {...ids} /> : <NoAccessLabel />;
}

function PageTitle({ spaceId, pageId }: { spaceId: string; pageId: string }) {
  const { t } = useTranslation('chat');
  const { data } = usePageScope(spaceId);
  const page = data?.pages.find(({ id }) => id === pageId);
  const fallback = t(data ? 'reference.pageDeleted' : 'reference.page');
  return <IconLabel icon="document-text-outline" text={page?.title ?? fallback} />;
}

function NoAccessLabel() {
  const { t } = useTranslation();
  return <IconLabel icon="lock-closed" text={t('noAccessView.title')} />;
}

function IconLabel({ icon, text }: { icon: IconName; text: string }) {
  return (
    <>
      <Icon name={icon} size={14} color="accentText" />
      &nbsp;{text}
    </>
  );
}

const styles = StyleSheet.create({
  underlined: { textDecorationLine: 'underline' },
});
