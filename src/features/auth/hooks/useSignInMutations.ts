import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import {
  requestMagicLink,
  signInWithPassword,
  verifySignIn,
  type PasswordSignIn,
  type VerifySignInData,
} from '../../../api/generated';
import { useSession } from '../../../contexts/SessionContext';
import { endPasswordReset } from './usePasswordReset';

export function usePasswordSignIn(): UseMutationResult<void, Error, PasswordSignIn> {
  const { signIn } = useSession();
  return useMutation({
    mutationFn: async (body) => {
      const { data: authResult } = await signInWithPassword({ body });
      endPasswordReset();
      await signIn(authResult);
    },
  });
}

/** Signs in with the token of a mailed link, or with an address and its mailed code. */
export function useMagicLinkSignIn(): UseMutationResult<void, Error, VerifySignInData['body']> {
  const { signIn } = useSession();
  return useMutation({
    mutationFn: async (body) => {
      const { data: authResult } = await verifySignIn({ body });
      await signIn(authResult);
    },
  });
}

export function useMagicLinkRequest(): UseMutationResult<unknown, Error, string> {
  return useMutation({ mutationFn: (email) => requestMagicLink({ body: { email } }) });
}
