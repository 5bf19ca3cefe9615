import type { ReactNode } from 'react';

import { IconButton } from './IconButton';
import { Menu, type MenuProps } from './Menu';
import { usePopover } from './usePopover';

interface MenuButtonProps extends Pick<MenuProps, 'items' | 'title'> {
  label: string;
}

/** An overflow button with its menu. */
export function MenuButton({
  label,

  ...menuProps
}: MenuButtonProps): ReactNode {
  const { anchorRef, isVisible, open, close } = usePopover();
  return (
    <>
      <IconButton
        ref={anchorRef}
        icon="ellipsis-horizontal"
        label={label}
        aria-expanded={isVisible}
        onPress={open}
      />
      {isVisible && <Menu anchorRef={anchorRef} onClose={close} {...menuProps} />}
    </>
  );
}
