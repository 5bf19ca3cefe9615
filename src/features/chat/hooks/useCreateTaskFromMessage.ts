import type { Message, TaskCreate } from '../../../api/generated';
import { useTaskActions } from '../../tasks/hooks/useTaskActions';
import { deriveTaskText } from '../services/deriveTaskText';
import { useMemberName } from './useMemberName';

type TaskValues = Partial<Pick<TaskCreate, 'title' | 'statusId' | 'assigneeIds' | 'position'>>;

/** Returns a function that queues a task in `projectId` with a message's text and files. */
export function useCreateTaskFromMessage(
  projectId: string,
): (message: Message, values?: TaskValues) => void {
  const { createTask } = useTaskActions(projectId);
  const getName = useMemberName();
  return (message, values) => {
    createTask({
      ...values,
      ...deriveTaskText(message, getName, values?.title),
      sourceMessageId: message.id,
    });
  };
}
