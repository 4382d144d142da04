import { useMutation } from '@tanstack/react-query';
import { useAdapters } from '@/adapters/Adapters';
import { removeUserMessageDrafts } from '@/stores/messageDraftStore';
import { removeUserReportDrafts } from '@/stores/reportDraftStore';
import { endSession } from '@/stores/sessionStore';
import { removeUserWrites } from '@/stores/writeQueueStore';
import type { Schemas } from '@/types/models';
import { callApi } from './apiClient';
import type { Mutation } from './queryClient';
import { removeUserUploads } from './uploads/queuePhotos';

export function useUpdateProfile(): Mutation<Schemas['UpdateProfileDto']> {
  return useMutation({
    mutationFn: (body) => callApi((api) => api.PATCH('/api/v1/account', { body })),
  });
}

export function useChangeEmail(): Mutation<Schemas['ChangeEmailDto'], Schemas['UserDto']> {
  return useMutation({
    mutationFn: (body) => callApi((api) => api.PUT('/api/v1/account/email', { body })),
  });
}

export function useChangePassword(): Mutation<Schemas['ChangePasswordDto']> {
  return useMutation({
    mutationFn: (body) => callApi((api) => api.PUT('/api/v1/account/password', { body })),
  });
}

export function useDeleteAccount(userId: string): Mutation<Schemas['PasswordConfirmationDto']> {
  const { photoFiles } = useAdapters();
  return useMutation({
    mutationFn: (body) =>
      callApi((api) => api.DELETE('/api/v1/account', { body })).then(endSession),
    onSuccess: () => {
      removeUserMessageDrafts(userId);
      return Promise.all([
        removeUserWrites(userId),
        removeUserReportDrafts(userId),
        removeUserUploads(photoFiles, userId),
      ]);
    },
  });
}
