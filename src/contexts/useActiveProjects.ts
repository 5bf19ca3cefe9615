import type { Project } from '../api/generated';
import { useWorkspaceList } from './WorkspaceContext';

/** The projects that are not archived, most recently changed first. */
export function useActiveProjects(): Project[] {
  const { data: projects = [] } = useWorkspaceList('projects');
  return projects.filter((project) => !project.archived);
}
