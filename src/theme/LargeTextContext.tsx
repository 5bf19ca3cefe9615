import { createContext, use, type PropsWithChildren, type ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';

/** The largest of iOS's standard text sizes. */
const LARGE_TEXT_MIN_FONT_SCALE = 1.35;

const LargeTextContext = createContext(false);

/** Spares each text a subscription to the window, and a render on every resize. */
export function LargeTextProvider({ children }: PropsWithChildren): ReactNode {
  const isLargeText = useWindowDimensions().fontScale >= LARGE_TEXT_MIN_FONT_SCALE;
  return <LargeTextContext value={isLargeText}>{children}</LargeTextContext>;
}

/** True when the system's text size is such that text should wrap and rows should stack. */
export function useIsLargeText(): boolean {
  return use(LargeTextContext);
}
