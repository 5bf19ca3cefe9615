import type { ReactNode } from 'react';

import type { IconName } from './Icon';
import { IconButton } from './IconButton';
import { Menu, type MenuProps } from './Menu';
import { usePopover } from './usePopover';

interface MenuButtonProps extends Pick<MenuProps, 'items' | 'title' | 'width'> {
  label: string;
  icon?: IconName;
}

/** An overflow button with its menu. */
export function MenuButton({
  label,
  icon = 'ellipsis-horizontal',
  ...menuProps
}: MenuButtonProps): ReactNode {
  const { anchorRef, isVisible, open, close } = usePopover();
  return (
    <>
      <IconButton
        ref={anchorRef}
        icon={icon}
        label={label}
        aria-expanded={isVisible}
        onPress={open}
      />
      {isVisible && <Menu anchorRef={anchorRef} onClose={close} {...menuProps} />}
    </>
  );
}
