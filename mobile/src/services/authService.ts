import { useMutation } from '@tanstack/react-query';
import { endSession, startSession } from '@/stores/sessionStore';
import type { Schemas } from '@/types/models';
import { callApi } from './apiClient';
import type { Mutation } from './queryClient';

function storeSession({ token, user }: Schemas['SessionDto']): void {
  startSession(token, user.id);
}

export function useSignIn(): Mutation<Schemas['SignInDto']> {
  return useMutation({
    mutationFn: (body) =>
      callApi((api) => api.POST('/api/v1/auth/login', { body })).then(storeSession),
  });
}

export function useSignUp(): Mutation<Schemas['SignUpDto']> {
  return useMutation({
    mutationFn: (body) =>
      callApi((api) => api.POST('/api/v1/auth/signup', { body })).then(storeSession),
  });
}

export function useRequestPasswordReset(): Mutation<Schemas['EmailAddressDto']> {
  return useMutation({
    mutationFn: (body) => callApi((api) => api.POST('/api/v1/auth/forgot-password', { body })),
  });
}

export function useResetPassword(): Mutation<Schemas['ResetPasswordDto']> {
  return useMutation({
    mutationFn: (body) =>
      callApi((api) => api.POST('/api/v1/auth/reset-password', { body })).then(storeSession),
  });
}

export function useVerifyEmail(): Mutation<Schemas['EmailCodeDto']> {
  return useMutation({
    mutationFn: (body) => callApi((api) => api.POST('/api/v1/auth/verify-email', { body })),
  });
}

export function useResendVerification(): Mutation<void> {
  return useMutation({
    mutationFn: () => callApi((api) => api.POST('/api/v1/auth/resend-verification')),
  });
}

/** Signs out at once. Without a signal the token is only forgotten, and expires on the server. */
export function signOut(): void {
  callApi((api) => api.POST('/api/v1/auth/logout')).catch(() => undefined);
  endSession();
}
