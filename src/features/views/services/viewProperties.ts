import type { FieldDef, Status } from '../../../api/generated';
import {
  buildBuiltInProperty,
  buildTaskProperties,
  type TaskProperty,
} from '../../tasks/services/taskProperties';

/** Returns every property that the views filter, sort and tabulate, with the title first. */
export function buildViewProperties(
  projectId: string,
  statuses: Status[],
  fields: FieldDef[],
): [title: TaskProperty, ...others: TaskProperty[]] {
  return [
    buildBuiltInProperty('title', projectId),
    ...buildTaskProperties(projectId, statuses, fields),
    buildBuiltInProperty('description', projectId),
  ];
}
