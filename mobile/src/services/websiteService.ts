import { useMutation, useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { Schemas } from '@/types/models';
import { callApi } from './apiClient';
import { cachePhotoImages } from './photoService';
import type { Mutation } from './queryClient';

export type SitePage = Schemas['SitePageDto'];

export function useSitePage(): UseQueryResult<SitePage> {
  return useQuery({
    queryKey: ['sitePage'],
    queryFn: async () => {
      const sitePage = await callApi((api) => api.GET('/api/v1/site-page'));
      cachePhotoImages(sitePage.galleryPhotos);
      return sitePage;
    },
    // The editor keeps the values that it opens with, so it must not open with outdated ones.
    gcTime: 0,
  });
}

export function useUpdateSitePage(): Mutation<Schemas['UpdateSitePageDto'], SitePage> {
  return useMutation({
    mutationFn: (body) => callApi((api) => api.PATCH('/api/v1/site-page', { body })),
  });
}
