import { useState, type ReactNode } from 'react';

import { normalizeSearchText } from '../utils/text';
import { ConfirmDialog } from './ConfirmDialog';
import { TextField } from './TextField';

interface TypedConfirmDialogProps {
  title: string;
  message: string;
  confirmLabel: string;
  fieldLabel: string;
  expectedText: string;
  onConfirm: () => Promise<void>;
  onClose: () => void;
}

/** Confirms an irreversible deletion, once the user has typed `expectedText`. */
export function TypedConfirmDialog({
  fieldLabel,
  expectedText,
  ...dialogProps
}: TypedConfirmDialogProps): ReactNode {
  const [text, setText] = useState('');
  return (
    <ConfirmDialog
      isDestructive
      requiresConnection
      isConfirmDisabled={normalizeSearchText(text) !== normalizeSearchText(expectedText)}
      {...dialogProps}
    >
      <TextField
        label={fieldLabel}
        hint={expectedText}
        value={text}
        onChangeText={setText}
        autoCapitalize="none"
        autoCorrect={false}
      />
    </ConfirmDialog>
  );
}
