import type { ChainedCommands, Editor } from '@tiptap/core';

import {
  FORMAT_NAMES,
  type EditorCommand,
  type FormatName,
  type ToolbarState,
} from './editorProtocol';

interface Format {
  isActive(editor: Editor): boolean;
  toggle(chain: ChainedCommands, editor: Editor): ChainedCommands;
}

/** The code button marks a selection within one line, and otherwise toggles a code block. */
function shouldUseInlineCode(editor: Editor): boolean {
  const { empty, $from, $to } = editor.state.selection;
  if (editor.isActive('codeBlock')) return false;
  return editor.isActive('code') || (!empty && $from.sameParent($to));
}

const FORMATS: Record<FormatName, Format> = {
  heading1: {
    isActive: (editor) => editor.isActive('heading', { level: 1 }),
    toggle: (chain) => chain.toggleHeading({ level: 1 }),
  },
  heading2: {
    isActive: (editor) => editor.isActive('heading', { level: 2 }),
    toggle: (chain) => chain.toggleHeading({ level: 2 }),
  },
  bold: {
    isActive: (editor) => editor.isActive('bold'),
    toggle: (chain) => chain.toggleBold(),
  },
  italic: {
    isActive: (editor) => editor.isActive('italic'),
    toggle: (chain) => chain.toggleItalic(),
  },
  bulletList: {
    isActive: (editor) => editor.isActive('bulletList'),
    toggle: (chain) => chain.toggleBulletList(),
  },
  orderedList: {
    isActive: (editor) => editor.isActive('orderedList'),
    toggle: (chain) => chain.toggleOrderedList(),
  },
  taskList: {
    isActive: (editor) => editor.isActive('taskList'),
    toggle: (chain) => chain.toggleTaskList(),
  },
  blockquote: {
    isActive: (editor) => editor.isActive('blockquote'),
    toggle: (chain) => chain.toggleBlockquote(),
  },
  code: {
    isActive: (editor) => editor.isActive('code') || editor.isActive('codeBlock'),
    toggle: (chain, editor) =>
      shouldUseInlineCode(editor) ? chain.toggleCode() : chain.toggleCodeBlock(),
  },
};

export function getToolbarState(editor: Editor): ToolbarState {
  return {
    activeFormats: FORMAT_NAMES.filter((name) => FORMATS[name].isActive(editor)),
    linkUrl: editor.getAttributes('link').href ?? null,
    canUndo: editor.can().undo(),
    canRedo: editor.can().redo(),
  };
}

function setLink(editor: Editor, href: string, text: string): boolean {
  const chain = editor.chain().focus();
  if (editor.state.selection.empty && !editor.isActive('link')) {
    const linkText = { type: 'text', text, marks: [{ type: 'link', attrs: { href } }] };
    return chain.insertContent(linkText).unsetMark('link').run();
  }
  return chain.extendMarkRange('link').setLink({ href }).run();
}

export function runEditorCommand(editor: Editor, command: EditorCommand): boolean {
  switch (command.type) {
    case 'toggleFormat':
      return FORMATS[command.format].toggle(editor.chain().focus(), editor).run();
    case 'setLink':
      return setLink(editor, command.url, command.text);
    case 'removeLink':
      return editor.chain().focus().unsetLink().run();
    case 'insertImage': {
      // The paragraph takes the cursor; with the image selected, typing would replace it.
      const nodes = [{ type: 'image', attrs: command.attributes }, { type: 'paragraph' }];
      return editor.chain().focus().insertContent(nodes).run();
    }
    case 'undo':
      return editor.chain().focus().undo().run();
    case 'redo':
      return editor.chain().focus().redo().run();
  }
}
