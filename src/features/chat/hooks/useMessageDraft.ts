import { uniqBy } from 'es-toolkit';

import type { TaskReferenceIds } from '../../../api/generated';
import type { LocalFile } from '../../../device/DeviceServices';
import { useDeviceServices } from '../../../device/DeviceServicesContext';
import { useDraft } from '../../../sync';
import type { EditableText } from '../services/mentions';

interface MessageDraft extends EditableText {
  files: LocalFile[];
  taskReferences: TaskReferenceIds[];
}

interface MessageDraftState {
  draft: MessageDraft;
  setText: (editableText: EditableText) => void;
  addFiles: (files: LocalFile[]) => void;
  removeFile: (file: LocalFile) => void;
  addTaskReference: (reference: TaskReferenceIds) => void;
  removeTaskReference: (taskId: string) => void;
  /** Keeps the files on disk, because the outbox takes them over. */
  clearDraft: () => void;
}

const EMPTY_DRAFT: MessageDraft = { text: '', mentions: [], files: [], taskReferences: [] };

/** The persisted draft of a conversation, or of its thread `parentId`. */
export function useMessageDraft(
  conversationId: string,
  parentId: string | null,
): MessageDraftState {
  const { fileStore } = useDeviceServices();
  const [draft = EMPTY_DRAFT, setDraft, clearDraft] = useDraft<MessageDraft>(
    `message:${parentId ?? conversationId}`,
  );
  const { files, taskReferences } = draft;
  const updateDraft = (changes: Partial<MessageDraft>) => setDraft({ ...draft, ...changes });

  return {
    draft,
    setText: updateDraft,
    addFiles: (addedFiles) => updateDraft({ files: [...files, ...addedFiles] }),
    removeFile(file) {
      updateDraft({ files: files.filter(({ id }) => id !== file.id) });
      void fileStore.deleteLocalFile(file);
    },
    addTaskReference: (reference) =>
      updateDraft({
        taskReferences: uniqBy([...taskReferences, reference], ({ taskId }) => taskId),
      }),
    removeTaskReference: (removedTaskId) =>
      updateDraft({
        taskReferences: taskReferences.filter(({ taskId }) => taskId !== removedTaskId),
      }),
    clearDraft,
  };
}
