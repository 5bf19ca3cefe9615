import { QueryClientProvider } from '@tanstack/react-query';
import { createContext, type ReactNode, useEffect, useMemo, useState } from 'react';
import { useStore } from 'zustand';

import type { AuthResult, User } from '../api/generated';
import { useDeviceServices } from '../device/DeviceServicesContext';
import { SyncContext } from '../sync/hooks/SyncContext';
import { useRequiredContext } from '../utils/useRequiredContext';
import { SessionManager } from './SessionManager';

interface Session {
  status: 'signedOut' | 'signedIn';
  user: User | null;
  /** Set when the server ended the last session: the address to offer on the sign-in screen. */
  expiredEmail: string | null;
  signIn: (authResult: AuthResult) => Promise<void>;
  signOut: () => Promise<void>;
  setUser: (user: User) => void;
}

interface SessionProviderProps {
  serverUrl: string;
  children: ReactNode;
}

const SessionContext = createContext<Session | null>(null);

/** Renders `children` once the stored session and its cached lists are loaded. */
export function SessionProvider({ serverUrl, children }: SessionProviderProps): ReactNode {
  const device = useDeviceServices();
  const [manager] = useState(() => new SessionManager(serverUrl, device));
  const { isRestored, user, syncClient, expiredEmail } = useStore(manager.store);

  useEffect(() => {
    void manager.restoreSession();
    return () => void manager.stopSession();
  }, [manager]);

  const session = useMemo<Session>(() => {
    const { signIn, signOut, setUser } = manager;
    return {
      status: user ? 'signedIn' : 'signedOut',
      user,
      expiredEmail,
      signIn,
      signOut,
      setUser,
    };
  }, [manager, user, expiredEmail]);

  return (
    <QueryClientProvider client={manager.queryClient}>
      <SessionContext value={session}>
        <SyncContext value={syncClient}>{isRestored && children}</SyncContext>
      </SessionContext>
    </QueryClientProvider>
  );
}

export function useSession(): Session {
  return useRequiredContext(SessionContext, 'SessionProvider');
}

export function useUser(): User {
  const { user } = useSession();
  if (!user) {
    throw new Error('useUser requires a signed-in session');
  }
  return user;
}
