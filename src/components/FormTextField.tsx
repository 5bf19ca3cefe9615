import { useState, type ReactNode } from 'react';
import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';

import { getLengthError, type TextSchema } from '../utils/validation';
import { TextField, type TextFieldProps } from './TextField';

export interface FormTextFieldProps<Values extends FieldValues> extends Omit<
  TextFieldProps,
  'value' | 'onChangeText' | 'ref'
> {
  control: Control<Values>;
  name: FieldPath<Values>;
  /** The source of the length rules and the counter: `ProjectCreateSchema.properties.name`. */
  schema?: TextSchema;
  /** Accepts an empty text, whatever the `minLength` of `schema`. */
  isOptional?: boolean;
  /** Returns the user's error text, or undefined for a valid `text`. */
  validate?: (text: string) => string | undefined;
  /** Rewrites `text` as it is typed. */
  transform?: (text: string) => string;
}

export function FormTextField<Values extends FieldValues>({
  control,
  name,
  schema = {},
  isOptional = false,
  validate,
  transform,
  error,
  ...fieldProps
}: FormTextFieldProps<Values>): ReactNode {
  const isPassword = fieldProps.secureTextEntry;
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({
    control,
    name,
    rules: {
      validate: (text: string) => {
        if (isOptional && text === '') return undefined;
        return validate?.(text) ?? getLengthError(isPassword ? text : text.trim(), schema);
      },
    },
  });

  const serverError = useErrorUntilEdited(error, value);

  return (
    <TextField
      ref={ref}
      value={value}
      onChangeText={(text) => onChange(transform ? transform(text) : text)}
      onBlur={onBlur}
      error={fieldState.error?.message ?? serverError}
      characterLimit={isPassword ? undefined : schema.maxLength}
      {...fieldProps}
    />
  );
}

/** Returns `error` only while `text` is the text that the server rejected. */
function useErrorUntilEdited(error: TextFieldProps['error'], text: string) {
  const [rejection, setRejection] = useState({ error, text });
  if (error !== rejection.error) setRejection({ error, text });
  return text === rejection.text ? error : null;
}
