import { EditorContent, useEditor, useEditorState } from '@tiptap/react';
import { useDOMImperativeHandle, type DOMImperativeFactory } from 'expo/dom';
import { useEffect, useEffectEvent, useState, type ReactNode, type Ref } from 'react';

import type { PageValues } from '../services/pageDocument';
import { pageMetrics } from '../services/pageMetrics';
import { getToolbarState, runEditorCommand } from './editorCommands';
import { createEditorExtensions } from './editorExtensions';
import type { EditorActions, EditorCommand, EditorHandle, EditorLabels } from './editorProtocol';
import { normalizePastedHtml } from './normalizePastedHtml';
import { TitleInput } from './TitleInput';

interface EditorFieldsProps extends EditorActions {
  ref: Ref<EditorHandle>;
  initialValues: PageValues;
  labels: EditorLabels;
}

export function EditorFields({
  ref,
  initialValues,
  labels,
  onChange,
  onToolbarStateChange,
  readImageDataUrl,
}: EditorFieldsProps): ReactNode {
  // Every message from the native side renews the props, which must not reconfigure the editor.
  const [initialOptions] = useState(() => ({
    extensions: createEditorExtensions(labels.contentPlaceholder, readImageDataUrl),
    content: JSON.parse(initialValues.contentJson),
    editorProps: {
      attributes: { role: 'textbox', 'aria-multiline': 'true', 'aria-label': labels.content },
      scrollMargin: pageMetrics.bottomPadding,
      transformPastedHTML: normalizePastedHtml,
    },
  }));
  const editor = useEditor({
    ...initialOptions,
    onUpdate: (event) => {
      // Focus alone can append a trailing paragraph, which is not an edit.
      if (!event.transaction.docChanged) return;
      onChange({ contentJson: JSON.stringify(event.editor.getJSON()) });
    },
  });

  useDOMImperativeHandle(
    ref as Ref<DOMImperativeFactory>,
    () => ({
      runCommand: (command: unknown) => runEditorCommand(editor, command as EditorCommand),
    }),
    [editor],
  );

  const toolbarState = useEditorState({ editor, selector: () => getToolbarState(editor) });
  const reportToolbarState = useEffectEvent(onToolbarStateChange);
  useEffect(() => void reportToolbarState(toolbarState), [toolbarState]);

  useEffect(() => {
    // The keyboard shrinks the WebView, which can hide the cursor.
    function revealCursor() {
      // iOS may already have scrolled the whole page for the keyboard, which the user cannot undo.
      window.scrollTo(0, 0);
      if (editor.isFocused) editor.commands.scrollIntoView();
    }
    window.addEventListener('resize', revealCursor);
    return () => window.removeEventListener('resize', revealCursor);
  }, [editor]);

  return (
    <>
      <TitleInput
        initialTitle={initialValues.title}
        label={labels.title}
        placeholder={labels.titlePlaceholder}
        onChange={(title) => onChange({ title })}
        onSubmit={() => editor.view.focus()}
      />
      <EditorContent editor={editor} className="content" />
    </>
  );
}
