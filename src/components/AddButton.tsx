import type { ReactNode } from 'react';

import { Button } from './Button';
import type { IconName } from './Icon';
import { IconButton } from './IconButton';
import { useIsOnline } from '../sync';
import { useLayout } from '../theme';

export interface AddButtonProps {
  label: string;
  icon?: IconName;
  isDisabled?: boolean;
  onPress: () => void;
}

/** The main action in the title bar of a list. It needs a connection. */
export function AddButton({ icon = 'add', isDisabled, ...buttonProps }: AddButtonProps): ReactNode {
  const { isCompact } = useLayout();
  const isOnline = useIsOnline();
  const props = { ...buttonProps, icon, isDisabled: !isOnline || isDisabled };
  return isCompact ? <IconButton color="accentText" size={24} {...props} /> : <Button {...props} />;
}
