import {
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useState,
  type ComponentProps,
  type ReactNode,
} from 'react';
import { TextInput } from 'react-native';

import type { PageValues } from '../../services/pageDocument';
import type RichTextEditor from '../../editor/RichTextEditor';

export const runCommand = jest.fn();

/** Jest has no WebView. This keeps the native side's protocol; Playwright tests the real editor. */
export default function FakeRichTextEditor({
  ref,
  labels,
  loadValues,
  onChange,
  onToolbarStateChange,
}: ComponentProps<typeof RichTextEditor>): ReactNode {
  const [values, setValues] = useState<PageValues>();
  useImperativeHandle(ref, () => ({ runCommand }));

  const loadEditor = useEffectEvent(() =>
    loadValues().then((loadedValues) => {
      setValues(loadedValues);
      onToolbarStateChange({ activeFormats: [], linkUrl: null, canUndo: false, canRedo: false });
    }),
  );
  useEffect(() => void loadEditor(), []);

  if (!values) return null;
  return (
    <>
      <TextInput
        aria-label={labels.title}
        defaultValue={values.title}
        onChangeText={(title) => onChange({ title })}
      />
      <TextInput
        aria-label={labels.content}
        defaultValue={values.contentJson}
        onChangeText={(contentJson) => onChange({ contentJson })}
      />
    </>
  );
}
