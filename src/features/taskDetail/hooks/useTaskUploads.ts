import type { Task } from '../../../api/generated';
import type { LocalFile } from '../../../device/DeviceServices';
import { getLocalFiles, useOutbox, useOutboxEntries } from '../../../sync';

interface TaskUploads {
  attachFiles: (files: LocalFile[]) => void;
  cancelUpload: (file: LocalFile) => void;
}

/** Each file is an outbox entry of its own, so that it can be cancelled alone. */
export function useTaskUploads({ id: targetId, projectId: scopeId }: Task): TaskUploads {
  const { enqueue, discard } = useOutbox();
  const entries = useOutboxEntries(({ mutation }) => mutation.targetId === targetId);
  return {
    attachFiles: (files) =>
      files.forEach((file) =>
        enqueue({ type: 'task.update', scopeId, targetId, patch: {}, files: [file] }),
      ),
    cancelUpload: (file) =>
      entries
        .filter(({ mutation }) => getLocalFiles(mutation).some(({ id }) => id === file.id))
        .forEach(({ id }) => discard(id)),
  };
}
