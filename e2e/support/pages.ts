import { randomUUID } from 'node:crypto';

import type { Team } from './users';

const buildText = (text: string, ...marks: object[]) => ({ type: 'text', text, marks });

export const buildNode = (type: string, content: object[], attrs?: object) => ({
  type,
  attrs,
  content,
});

export const buildParagraph = (text: string) => buildNode('paragraph', [buildText(text)]);

export const buildTaskItem = (text: string, checked = false) =>
  buildNode('taskItem', [buildParagraph(text)], { checked });

const buildListItem = (text: string, ...blocks: object[]) =>
  buildNode('listItem', [buildParagraph(text), ...blocks]);

/** One block of each type but the image, which needs an upload. */
export const SAMPLE_BLOCKS = [
  buildParagraph('First paragraph'),
  ...[1, 2, 3].map((level) => buildNode('heading', [buildText(`Level ${level}`)], { level })),
  buildNode(
    'paragraph',
    ['bold', 'italic', 'underline', 'strike', 'code'].flatMap((type) => [
      buildText(type, { type }),
      buildText(' '),
    ]),
  ),
  buildNode('bulletList', [
    buildListItem('Bullet', buildNode('orderedList', [buildListItem('Nested')], { start: 3 })),
    buildListItem('Second bullet'),
  ]),
  buildNode('taskList', [buildTaskItem('Ticked', true), buildTaskItem('Open')]),
  buildNode('blockquote', [buildParagraph('Quoted')]),
  buildNode('codeBlock', [buildText('npm run dev')]),
  { type: 'horizontalRule' },
  buildParagraph('Last paragraph'),
];

export function serializeBlocks(blocks: object[]): string {
  return JSON.stringify({ type: 'doc', content: blocks });
}

/** Creates the space "Handbook", and returns a function that creates a page in it. */
export async function createSpace({ owner, workspaceId }: Team) {
  const space = await owner.api.post('/doc-spaces', { workspaceId, name: 'Handbook', icon: '📘' });

  return async function createPage(title: string, blocks: object[] = [buildParagraph('Hello')]) {
    const id = randomUUID();
    const contentJson = serializeBlocks(blocks);
    await owner.api.post('/docs', { id, spaceId: space.id, title, contentJson });
    return { apiPath: `/docs/${id}`, path: `spaces/${space.id}/pages/${id}` };
  };
}
