import type { JSONContent } from '@tiptap/core';

/** Ends each block with a line break, so that the words of adjacent list items stay apart. */
function extractNodeText({ text, content = [] }: JSONContent): string {
  return text ?? `${content.map(extractNodeText).join('')}\n`;
}

export function extractPageText(contentJson: string): string {
  return extractNodeText(JSON.parse(contentJson)).trim();
}
