import { useRef, type ReactNode } from 'react';
import { ScrollView, type HostInstance, type ScrollViewProps } from 'react-native';

/** Leaves room for the hint or error below the input. */
const INPUT_MARGIN = 32;

type FormScrollViewProps = Omit<ScrollViewProps, 'onFocus' | 'onBlur' | 'onScroll' | 'onLayout'>;

/**
 * Keeps the focused input in view when the keyboard shrinks the scroll view, which iOS does not do.
 * KeyboardAwareScrollView cannot: it assumes that the scroll view stays in position and extends to
 * the keyboard, whereas a dialog moves and has a footer.
 */
export function FormScrollView(props: FormScrollViewProps): ReactNode {
  const scrollViewRef = useRef<ScrollView>(null);
  const focusedInputRef = useRef<HostInstance>(null);
  const offsetRef = useRef(0);

  function revealFocusedInput(viewportHeight: number) {
    const viewport = scrollViewRef.current?.getNativeScrollRef();
    if (!viewport) return;
    focusedInputRef.current?.measureLayout(viewport, (_left, top, _width, height) => {
      const minOffset = Math.min(top, top + height + INPUT_MARGIN - viewportHeight);
      if (offsetRef.current < minOffset) {
        scrollViewRef.current?.scrollTo({ y: minOffset, animated: false });
      }
    });
  }

  return (
    <ScrollView
      {...props}
      ref={scrollViewRef}
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={16}
      onFocus={(event) => (focusedInputRef.current = event.target)}
      onBlur={() => (focusedInputRef.current = null)}
      onScroll={(event) => (offsetRef.current = event.nativeEvent.contentOffset.y)}
      onLayout={(event) => revealFocusedInput(event.nativeEvent.layout.height)}
    />
  );
}
