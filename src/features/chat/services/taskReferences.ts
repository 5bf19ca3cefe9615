import { uniqBy } from 'es-toolkit';

import type { Message, TaskReferenceIds } from '../../../api/generated';
import { LINK_PREFIX, parseLink } from '../../../utils/links';
import { listLinks } from './parseMessageText';

/** Returns the tasks attached to `message`, followed by those that its text links to. */
export function listTaskReferences({ text, taskReferences }: Message): TaskReferenceIds[] {
  if (!text.includes(LINK_PREFIX)) return taskReferences;
  const linkedReferences = listLinks(text).flatMap(({ url }) => {
    const target = parseLink(url);
    return target?.type === 'task' ? [{ projectId: target.projectId, taskId: target.taskId }] : [];
  });
  return uniqBy([...taskReferences, ...linkedReferences], (reference) => reference.taskId);
}

export function isTaskLinkOnly(text: string): boolean {
  return !/\s/.test(text) && parseLink(text)?.type === 'task';
}
