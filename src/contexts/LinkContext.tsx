import * as Linking from 'expo-linking';
import { createContext, useEffect, useState, type PropsWithChildren, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { parseLink, type LinkTarget } from '../utils/links';
import { useRequiredContext } from '../utils/useRequiredContext';
import { useToast } from './ToastContext';

interface PendingLinkState {
  pendingLink: LinkTarget | null;
  setPendingLink: (target: LinkTarget | null) => void;
}

const LinkContext = createContext<PendingLinkState | null>(null);

/** Holds an opened link until a navigator can show it: across sign-in and a workspace switch. */
export function LinkProvider({ children }: PropsWithChildren): ReactNode {
  const [pendingLink, setPendingLink] = useState<LinkTarget | null>(null);

  useEffect(() => {
    function receiveUrl(url: string | null) {
      const target = url && parseLink(url, Linking.createURL(''));
      if (target) setPendingLink(target);
    }
    void Linking.getInitialURL().then(receiveUrl);
    const subscription = Linking.addEventListener('url', (event) => receiveUrl(event.url));
    return () => subscription.remove();
  }, []);

  return <LinkContext value={{ pendingLink, setPendingLink }}>{children}</LinkContext>;
}

export function usePendingLink(): PendingLinkState {
  return useRequiredContext(LinkContext, 'LinkProvider');
}

/** Returns a function that opens a target or an app URL in the app, and any other URL outside. */
export function useOpenLink(): (link: LinkTarget | string) => void {
  const { t } = useTranslation();
  const { showToast } = useToast();
  const { setPendingLink } = usePendingLink();

  return (link) => {
    if (typeof link !== 'string') return setPendingLink(link);
    const target = parseLink(link);
    if (target) return setPendingLink(target);
    Linking.openURL(link).catch(() =>
      showToast({ message: t('navigation.linkFailed'), tone: 'error' }),
    );
  };
}
