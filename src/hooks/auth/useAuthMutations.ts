import { useMutation } from '@tanstack/react-query';

import type { SignInRequest, SignUpRequest, VerifyCodeRequest } from '../../api/schema.gen';
import { usePasswordResetStore } from '../../stores/passwordReset';
import { getDeviceTimeZone } from '../../utils/accounts/timeZones';
import { useSessionActions } from '../session/useSessionActions';
import { useApi } from '../useApi';

export function useRequestCode() {
  const api = useApi();

  return useMutation({
    mutationFn: (email: string) => api.post('/auth/codes', { body: { email } }),
  });
}

export function useSignIn() {
  const api = useApi();
  const { signIn } = useSessionActions();

  return useMutation({
    mutationFn: async (body: SignInRequest) => signIn(await api.post('/auth/sign-in', { body })),
  });
}

export function useVerifyCode({ resetsPassword }: { resetsPassword: boolean }) {
  const api = useApi();
  const { signIn } = useSessionActions();

  return useMutation({
    mutationFn: async (body: VerifyCodeRequest) => {
      const session = await api.post('/auth/verify-code', { body });
      if (resetsPassword) usePasswordResetStore.setState({ userId: session.user.id });
      await signIn(session);
    },
  });
}

export function useSignUp() {
  const api = useApi();
  const { signIn } = useSessionActions();

  return useMutation({
    mutationFn: async (profile: Omit<SignUpRequest, 'timeZone'>) =>
      signIn(
        await api.post('/auth/sign-up', {
          body: { ...profile, timeZone: getDeviceTimeZone() ?? 'UTC' },
        }),
      ),
  });
}
