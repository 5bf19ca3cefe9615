/** The values that cross the bridge between the native screen and the editor's WebView. */
import type { ImageAttributes, PageValues } from '../services/pageDocument';

/** In the toolbar's order. */
export const FORMAT_NAMES = [
  'heading1',
  'heading2',
  'bold',
  'italic',
  'bulletList',
  'orderedList',
  'taskList',
  'blockquote',
  'code',
] as const;

export type FormatName = (typeof FORMAT_NAMES)[number];

export type EditorCommand =
  | { type: 'toggleFormat'; format: FormatName }
  /** `text` is inserted when nothing is selected and the cursor is outside a link. */
  | { type: 'setLink'; url: string; text: string }
  | { type: 'removeLink' }
  | { type: 'insertImage'; attributes: ImageAttributes }
  | { type: 'undo' }
  | { type: 'redo' };

export interface ToolbarState {
  activeFormats: FormatName[];
  linkUrl: string | null;
  canUndo: boolean;
  canRedo: boolean;
}

export interface EditorHandle {
  /** Undefined until the WebView has loaded. */
  runCommand?: (command: EditorCommand) => void;
}

export interface EditorLabels {
  title: string;
  titlePlaceholder: string;
  content: string;
  contentPlaceholder: string;
}

/** Functions of the native side. A call from the WebView is asynchronous and takes only JSON. */
export interface EditorActions {
  onChange: (changes: Partial<PageValues>) => void;
  onToolbarStateChange: (state: ToolbarState) => void;
  readImageDataUrl: (attachmentId: string) => Promise<string>;
}
