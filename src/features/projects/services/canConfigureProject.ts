import type { Project } from '../../../api/generated';

/** Whether the user can change the settings, statuses, fields and automations of `project` now. */
export function canConfigureProject(project: Project): boolean {
  return project.permissions.canManage && !project.archived;
}
