import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyView } from '../../../components/EmptyView';
import type { ProjectFilter } from '../services/filterProjects';

interface ProjectListEmptyViewProps {
  filter: ProjectFilter;
  searchQuery: string;
  /** Undefined for a guest, who cannot create projects. */
  onCreate?: () => void;
}

export function ProjectListEmptyView({
  filter,
  searchQuery,
  onCreate,
}: ProjectListEmptyViewProps): ReactNode {
  const { t } = useTranslation('projects');

  if (searchQuery.trim()) {
    return (
      <EmptyView
        illustration="search"
        title={t('list.noMatches')}
        hint={t('list.noMatchesHint', { searchQuery: searchQuery.trim() })}
      />
    );
  }
  const title = t(`list.filters.${filter}.emptyTitle`);
  if (filter === 'archived') {
    return <EmptyView illustration="projects" title={title} hint={t('list.archivedHint')} />;
  }
  return (
    <EmptyView
      illustration="projects"
      title={title}
      hint={t(onCreate ? 'list.emptyHint' : 'list.guestHint')}
      action={onCreate && { label: t('createProject'), icon: 'add', onPress: onCreate }}
    />
  );
}
