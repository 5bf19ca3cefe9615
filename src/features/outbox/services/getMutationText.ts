import { compact } from 'es-toolkit';

import type { TaskPatch } from '../../../api/generated';
import type { Mutation } from '../../../sync';
import { extractPageText } from '../../../utils/pageText';

function getTaskText({ title, description, customValues = {} }: TaskPatch): string {
  const customTexts = Object.values(customValues).filter((value) => typeof value !== 'boolean');
  return compact([title, description, ...customTexts]).join('\n');
}

/** Returns the text that the user typed for `mutation`, or an empty string. */
export function getMutationText(mutation: Mutation): string {
  switch (mutation.type) {
    case 'task.create':
      return getTaskText(mutation.values);
    case 'task.update':
      return getTaskText(mutation.patch);
    case 'message.send':
    case 'message.edit':
      return mutation.text;
    case 'page.create':
    case 'page.save':
      return `${mutation.title}\n${extractPageText(mutation.contentJson)}`;
    default:
      return '';
  }
}
