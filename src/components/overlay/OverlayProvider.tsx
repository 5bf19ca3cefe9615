import {
  createContext,
  useReducer,
  type Dispatch,
  type PropsWithChildren,
  type ReactNode,
} from 'react';
import { StyleSheet, View } from 'react-native';

import { OverlayLayer, type OverlayOptions } from './OverlayLayer';

interface OverlayEntry {
  id: string;
  isVisible: boolean;
  options: OverlayOptions;
}

type OverlayAction =
  { type: 'show'; id: string; options: OverlayOptions } | { type: 'hide' | 'remove'; id: string };

function reduceEntries(entries: OverlayEntry[], action: OverlayAction): OverlayEntry[] {
  const { id } = action;
  switch (action.type) {
    case 'show': {
      const shownEntry = { id, isVisible: true, options: action.options };
      return entries.some((entry) => entry.id === id)
        ? entries.map((entry) => (entry.id === id ? shownEntry : entry))
        : [...entries, shownEntry];
    }
    case 'hide':
      return entries.map((entry) => (entry.id === id ? { ...entry, isVisible: false } : entry));
    case 'remove':
      return entries.filter((entry) => entry.id !== id);
  }
}

export const OverlayContext = createContext<Dispatch<OverlayAction> | null>(null);

/**
 * Stacks dialogs, sheets and popovers above `children`, as views of the app's own window.
 *
 * A native modal is a separate view controller or window: iOS refuses to present another one, or a
 * system picker, while it closes, and it is outside the gesture root and covers toasts.
 */
export function OverlayProvider({ children }: PropsWithChildren): ReactNode {
  const [entries, dispatch] = useReducer(reduceEntries, []);
  const topmostEntry = entries.filter((entry) => entry.isVisible).at(-1);

  return (
    <OverlayContext value={dispatch}>
      <View collapsable={false} style={styles.container}>
        <View aria-hidden={topmostEntry !== undefined} collapsable={false} style={styles.container}>
          {children}
        </View>
        {entries.map((entry) => (
          <OverlayLayer
            key={entry.id}
            {...entry.options}
            isVisible={entry.isVisible}
            isTopmost={entry === topmostEntry}
            onHidden={() => dispatch({ type: 'remove', id: entry.id })}
          />
        ))}
      </View>
    </OverlayContext>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, overflow: 'hidden' },
});
