import { useEffect, type ReactNode } from 'react';

import { usePendingLink } from '../contexts/LinkContext';
import { navigationRef } from './navigationRef';

/** Opens a sign-in link while signed out. */
export function SignInLinkHandler(): ReactNode {
  const { signInToken, clearSignInToken } = usePendingLink();
  useEffect(() => {
    if (!signInToken) return;
    navigationRef.navigate('SignInLink', { token: signInToken });
    clearSignInToken();
  }, [signInToken, clearSignInToken]);
  return null;
}
