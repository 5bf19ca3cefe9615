import { useRef, useState, type RefObject } from 'react';
import type { View } from 'react-native';

interface PopoverState {
  anchorRef: RefObject<View | null>;
  isVisible: boolean;
  open: () => void;
  close: () => void;
}

/** The state of a Popover, Menu or OptionPicker. Pass `anchorRef` to it and to its control. */
export function usePopover(): PopoverState {
  const anchorRef = useRef<View>(null);
  const [isVisible, setIsVisible] = useState(false);
  return { anchorRef, isVisible, open: () => setIsVisible(true), close: () => setIsVisible(false) };
}
