import type { Project } from '../../../api/generated';
import { matchesSearchQuery } from '../../../utils/text';

export const PROJECT_FILTERS = ['active', 'mine', 'archived'] as const;

export type ProjectFilter = (typeof PROJECT_FILTERS)[number];

interface ProjectCriteria {
  filter: ProjectFilter;
  searchQuery: string;
  userId: string;
}

export function filterProjects(
  projects: readonly Project[],
  { filter, searchQuery, userId }: ProjectCriteria,
): Project[] {
  return projects.filter(
    (project) =>
      project.archived === (filter === 'archived') &&
      (filter !== 'mine' || project.memberIds.includes(userId)) &&
      matchesSearchQuery(`${project.name} ${project.description}`, searchQuery),
  );
}
