'use dom';

import { useFonts } from 'expo-font';
import type { DOMProps } from 'expo/dom';
import { useEffect, useEffectEvent, useState, type ReactNode, type Ref } from 'react';

import type { Colors } from '../../../theme/colors';
import { fontAssets } from '../../../theme/fontAssets';
import type { PageValues } from '../services/pageDocument';
import { buildEditorCss } from './buildEditorCss';
import { EditorFields } from './EditorFields';
import type { EditorActions, EditorHandle, EditorLabels } from './editorProtocol';

interface RichTextEditorProps extends EditorActions {
  ref: Ref<EditorHandle>;
  dom: DOMProps;
  colors: Colors;
  fontScale: number;
  labels: EditorLabels;
  /** A function, because a WebView whose process died reloads with its first props. */
  loadValues: () => Promise<PageValues>;
}

/** An Expo DOM component: on a device, this directory runs in a WebView. */
export default function RichTextEditor({
  colors,
  fontScale,
  loadValues,
  ...fieldProps
}: RichTextEditorProps): ReactNode {
  useFonts(fontAssets);
  const [initialValues, setInitialValues] = useState<PageValues>();

  const requestValues = useEffectEvent(() => loadValues());
  useEffect(() => void requestValues().then(setInitialValues), []);

  return (
    <>
      <style>{buildEditorCss(colors, fontScale)}</style>
      <div className="page-editor">
        {initialValues && <EditorFields initialValues={initialValues} {...fieldProps} />}
      </div>
    </>
  );
}
