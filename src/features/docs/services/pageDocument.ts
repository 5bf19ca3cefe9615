/** The ProseMirror JSON that the server accepts as a page's `contentJson`. */

export type TextMark =
  | { type: 'bold' | 'italic' | 'underline' | 'strike' | 'code' }
  | { type: 'link'; attrs: { href: string } };

export interface TextNode {
  type: 'text';
  text: string;
  marks?: TextMark[];
}

export type InlineNode = TextNode | { type: 'hardBreak' };

export type HeadingLevel = 1 | 2 | 3;

export type ImageAttributes = {
  /** The path `/uploads/{attachmentId}`. */
  src: string;
  alt?: string | null;
  width?: number | null;
  height?: number | null;
  mimeType?: string | null;
  sizeBytes?: number | null;
};

export type ListItemNode =
  | { type: 'listItem'; content: BlockNode[] }
  | { type: 'taskItem'; attrs: { checked: boolean }; content: BlockNode[] };

export type ListNode =
  | { type: 'bulletList' | 'taskList'; content: ListItemNode[] }
  | { type: 'orderedList'; attrs?: { start: number | null }; content: ListItemNode[] };

export type BlockNode =
  | { type: 'paragraph'; content?: InlineNode[] }
  | { type: 'heading'; attrs: { level: HeadingLevel }; content?: InlineNode[] }
  | { type: 'blockquote'; content: BlockNode[] }
  | { type: 'codeBlock'; content?: TextNode[] }
  | { type: 'horizontalRule' }
  | { type: 'image'; attrs: ImageAttributes }
  | ListNode;

/** The child index at each level, from the document down to a node. */
export type NodePath = number[];

export type PageValues = { title: string; contentJson: string };

export const EMPTY_CONTENT_JSON = JSON.stringify({ type: 'doc', content: [{ type: 'paragraph' }] });

export function parseBlocks(contentJson: string): BlockNode[] {
  return JSON.parse(contentJson).content;
}

/** Returns the text of the item's first paragraph, which leaves out its nested items. */
export function getItemText({ content: [firstBlock] }: ListItemNode): string {
  const nodes = firstBlock?.type === 'paragraph' ? (firstBlock.content ?? []) : [];
  return nodes.map((node) => (node.type === 'text' ? node.text : ' ')).join('');
}

/** Returns `contentJson` with the checklist item at `path` set to `isChecked`. */
export function setTaskItemChecked(
  contentJson: string,
  path: NodePath,
  isChecked: boolean,
): string {
  const root = JSON.parse(contentJson);
  const taskItem = path.reduce((node, index) => node.content[index], root);
  taskItem.attrs.checked = isChecked;
  return JSON.stringify(root);
}
