import * as Linking from 'expo-linking';
import {
  createContext,
  useEffect,
  useEffectEvent,
  useState,
  type PropsWithChildren,
  type ReactNode,
} from 'react';
import { useTranslation } from 'react-i18next';

import { parseLink, type LinkTarget } from '../utils/links';
import { useRequiredContext } from '../utils/useRequiredContext';
import { useToast } from './ToastContext';

export type PendingLink = Exclude<LinkTarget, { type: 'signIn' }>;

interface LinkState {
  pendingLink: PendingLink | null;
  /** Separate from `pendingLink`, which must survive a sign-in by link. */
  signInToken: string | null;
  openTarget: (target: LinkTarget) => void;
  clearPendingLink: () => void;
  clearSignInToken: () => void;
}

const LinkContext = createContext<LinkState | null>(null);

/** Holds an opened link until a navigator can show it: across sign-in and a workspace switch. */
export function LinkProvider({ children }: PropsWithChildren): ReactNode {
  const [pendingLink, setPendingLink] = useState<PendingLink | null>(null);
  const [signInToken, setSignInToken] = useState<string | null>(null);

  function openTarget(target: LinkTarget) {
    if (target.type === 'signIn') setSignInToken(target.token);
    else setPendingLink(target);
  }

  const receiveUrl = useEffectEvent((url: string | null) => {
    // A development host serves the same paths under its own root URL.
    const target = url && (parseLink(url) ?? parseLink(url, Linking.createURL('')));
    if (target) openTarget(target);
  });

  useEffect(() => {
    void Linking.getInitialURL().then((url) => receiveUrl(url));
    const subscription = Linking.addEventListener('url', (event) => receiveUrl(event.url));
    return () => subscription.remove();
  }, []);

  const linkState = {
    pendingLink,
    signInToken,
    openTarget,
    clearPendingLink: () => setPendingLink(null),
    clearSignInToken: () => setSignInToken(null),
  };
  return <LinkContext value={linkState}>{children}</LinkContext>;
}

export function usePendingLink(): LinkState {
  return useRequiredContext(LinkContext, 'LinkProvider');
}

/** Returns a function that opens a target or an app URL in the app, and any other URL outside. */
export function useOpenLink(): (link: LinkTarget | string) => void {
  const { t } = useTranslation();
  const { showToast } = useToast();
  const { openTarget } = usePendingLink();

  return (link) => {
    if (typeof link !== 'string') return openTarget(link);
    const target = parseLink(link);
    if (target) return openTarget(target);
    Linking.openURL(link).catch(() =>
      showToast({ message: t('navigation.linkFailed'), tone: 'error' }),
    );
  };
}
