import type { Message } from '../../../api/generated';
import { TaskCreateSchema } from '../../../api/generated/schemas.gen';
import { i18n } from '../../../i18n';
import { decodeMentions } from './mentions';
import { convertToPlainText } from './parseMessageText';

const MAX_TITLE_LENGTH = TaskCreateSchema.properties.title.maxLength;

function truncateTitle(title: string): string {
  const codePoints = Array.from(title);
  if (codePoints.length <= MAX_TITLE_LENGTH) return title;
  return `${codePoints.slice(0, MAX_TITLE_LENGTH - 1).join('')}…`;
}

/** The title defaults to the first line of `message`. The description keeps what the title omits. */
export function deriveTaskText(
  message: Message,
  getName: (userId: string) => string,
  customTitle?: string,
): { title: string; description: string } {
  const firstLine = convertToPlainText(message.text, getName).trim().split('\n')[0]?.trim();
  const title =
    customTitle ??
    truncateTitle(
      firstLine || (message.attachments[0]?.name ?? i18n.t('chat:createTask.defaultTitle')),
    );
  const { text } = decodeMentions(message.text, getName);
  return { title, description: text === title ? '' : text };
}
