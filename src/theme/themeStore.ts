import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

export const THEME_PREFERENCES = ['dark', 'light', 'system'] as const;
type ThemePreference = (typeof THEME_PREFERENCES)[number];

/** The preference belongs to the device, so it also applies while signed out. */
export const useThemeStore = create(
  persist<{ preference: ThemePreference }>(() => ({ preference: 'dark' }), {
    name: 'device:theme',
    storage: createJSONStorage(() => AsyncStorage),
    // The app hydrates the store while the splash screen is visible.
    skipHydration: true,
  }),
);

export async function loadThemePreference(): Promise<void> {
  await useThemeStore.persist.rehydrate();
}

export function setThemePreference(preference: ThemePreference): void {
  useThemeStore.setState({ preference });
}
