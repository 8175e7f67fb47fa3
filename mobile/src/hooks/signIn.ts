import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { useServices } from './useServices';
import type { SignInCodeVerification } from '../types/api';
import { requestSignInCode, verifySignInCode } from '../types/api/sdk.gen';

export function useRequestSignInCode(): UseMutationResult<unknown, Error, string> {
  return useMutation({ mutationFn: (email) => requestSignInCode({ body: { email } }) });
}

export function useSignIn(): UseMutationResult<void, Error, SignInCodeVerification> {
  const { session } = useServices();
  return useMutation({
    async mutationFn(body) {
      const { data } = await verifySignInCode({ body });
      await session.startSession(data.user.id, data.token);
    },
  });
}
