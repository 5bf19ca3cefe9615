import { useEffect, useEffectEvent, useRef } from 'react';
import { AppState } from 'react-native';

import type { Task } from '../../../api/generated';
import { useDraft } from '../../../sync';
import { formatPropertyInput, parsePropertyInput } from '../services/propertyText';
import {
  buildPropertyPatch,
  getPropertyValue,
  type TaskProperty,
} from '../services/taskProperties';
import { useTaskActions } from './useTaskActions';

interface PropertyInput {
  text: string;
  error: string | undefined;
  setText: (text: string) => void;
  /** Returns false when the text is invalid, and then keeps it. */
  saveText: () => boolean;
}

/**
 * The state of a text or number input that saves on blur, on unmount and when the app leaves the
 * foreground. Until then the typed text is a draft, which a colleague's edit does not replace.
 */
export function usePropertyInput(task: Task, property: TaskProperty): PropertyInput {
  const { updateTask } = useTaskActions(task.projectId);
  const [draft, setDraft, clearDraft] = useDraft<string>(`task/${task.id}/${property.id}`);
  // A blur and an unmount can both run before the render that clears `draft`.
  const isDraftSavedRef = useRef(false);
  const savedText = formatPropertyInput(getPropertyValue(task, property.id));
  const result = draft === undefined ? undefined : parsePropertyInput(property, draft);

  function setText(text: string): void {
    isDraftSavedRef.current = false;
    setDraft(text);
  }

  function saveText(): boolean {
    if (result?.error !== undefined) {
      return false;
    }
    if (result && !isDraftSavedRef.current) {
      isDraftSavedRef.current = true;
      if (formatPropertyInput(result.value) !== savedText) {
        updateTask(task.id, buildPropertyPatch(property.id, result.value));
      }
      clearDraft();
    }
    return true;
  }

  const saveBeforeLeaving = useEffectEvent(() => {
    // An emptied title holds nothing to keep, and would hide the saved one on the next visit.
    if (!saveText() && draft?.trim() === '') {
      clearDraft();
    }
  });

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState !== 'active') {
        saveBeforeLeaving();
      }
    });
    return () => {
      subscription.remove();
      saveBeforeLeaving();
    };
  }, []);

  return { text: draft ?? savedText, error: result?.error, setText, saveText };
}
