import { createContext, use, useEffect, useRef, type ReactNode, type Ref } from 'react';
import { AccessibilityInfo, StyleSheet, type HostInstance, type Text } from 'react-native';

import { durations } from '../../theme';
import { AppText, type AppTextProps } from '../AppText';
import { getActivatedControl } from './activatedControl';

/** Outlasts this scope's entry transition, and the exit transition of a menu that opened it. */
const FOCUS_DELAY_MS = durations.normal + 100;

const HeadingRefContext = createContext<Ref<Text>>(null);

function moveFocus(view: HostInstance | null): void {
  if (view) AccessibilityInfo.sendAccessibilityEvent(view, 'focus');
}

interface FocusScopeProps {
  isEnabled?: boolean;
  children: ReactNode;
}

/**
 * Moves the screen reader's focus to the FocusHeading among `children` on mount, and back to the
 * control that opened the scope on unmount. The system does that only for native modals.
 */
export function FocusScope({ isEnabled = true, children }: FocusScopeProps): ReactNode {
  const headingRef = useRef<Text>(null);

  useEffect(() => {
    if (!isEnabled) return;
    const opener = getActivatedControl();
    const timer = setTimeout(() => moveFocus(headingRef.current), FOCUS_DELAY_MS);
    return () => {
      clearTimeout(timer);
      if (opener?.isConnected) moveFocus(opener);
    };
  }, [isEnabled]);

  return <HeadingRefContext value={headingRef}>{children}</HeadingRefContext>;
}

/** A heading, which receives the focus of the enclosing FocusScope if there is one. */
export function FocusHeading(props: AppTextProps): ReactNode {
  return <AppText ref={use(HeadingRefContext)} accessible role="heading" {...props} />;
}

/** The FocusHeading of a scope that displays no title. */
export function HiddenFocusHeading({ title }: { title: string }): ReactNode {
  return (
    <FocusHeading aria-label={title} style={styles.hidden}>
      {' '}
    </FocusHeading>
  );
}

const styles = StyleSheet.create({
  // Screen readers skip a view without an area.
  hidden: { position: 'absolute', width: 1, height: 1 },
});
