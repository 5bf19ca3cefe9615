import { useForm, type Control } from 'react-hook-form';

import { ApiError } from '../../../api/ApiError';
import { getErrorText } from '../../../i18n';
import { useListMutation } from '../../../sync';
import { trimChannelName } from '../services/channelName';

export interface ChannelValues {
  name: string;
  topic: string;
}

interface ChannelFormOptions<Result> {
  defaultValues: ChannelValues;
  sendRequest: (values: ChannelValues) => Promise<Result>;
  onSuccess: (result: Result) => void;
}

interface ChannelForm {
  control: Control<ChannelValues>;
  isDirty: boolean;
  isPending: boolean;
  /** A failure that belongs to no field. */
  error: Error | null;
  submitForm: () => void;
}

function isNameError(error: unknown): boolean {
  return error instanceof ApiError && error.code === 'channel_name_taken';
}

export function useChannelForm<Result>({
  defaultValues,
  sendRequest,
  onSuccess,
}: ChannelFormOptions<Result>): ChannelForm {
  const { control, formState, handleSubmit, setError } = useForm({ defaultValues });
  const { mutate, isPending, error } = useListMutation('conversations', sendRequest);

  function showNameError(requestError: Error) {
    if (isNameError(requestError)) setError('name', { message: getErrorText(requestError) });
  }

  const submitValues = handleSubmit(({ name, topic }) => {
    const values = { name: name === defaultValues.name ? name : trimChannelName(name), topic };
    if (!isPending) mutate(values, { onSuccess, onError: showNameError });
  });

  return {
    control,
    isDirty: formState.isDirty,
    isPending,
    error: isNameError(error) ? null : error,
    submitForm: () => void submitValues(),
  };
}
