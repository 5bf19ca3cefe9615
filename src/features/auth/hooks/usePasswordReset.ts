import { create } from 'zustand';

import { useUser } from '../../../contexts/SessionContext';

// The mail's link signs in outside the screens that requested it, so they cannot hold this state.
const usePasswordResetStore = create<{ email: string | null }>(() => ({ email: null }));

export function startPasswordReset(email: string): void {
  usePasswordResetStore.setState({ email });
}

export function endPasswordReset(): void {
  usePasswordResetStore.setState({ email: null });
}

export function useIsResettingPassword(): boolean {
  const user = useUser();
  return usePasswordResetStore(({ email }) => email === user.email);
}
