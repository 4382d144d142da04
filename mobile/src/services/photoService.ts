import { useMutation, useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { Schemas } from '@/types/models';
import { callApi } from './apiClient';
import { type Mutation, queryClient } from './queryClient';
import { type PagedQuery, usePagedQuery } from './usePagedQuery';

export type Photo = Schemas['PhotoDto'];
export type PhotoPin = Schemas['PhotoPinDto'];
export type PhotoUsage = Schemas['PhotoUsageDto'];
type PhotoImage = Schemas['PhotoImageDto'];

export interface PhotoFilter {
  tripId?: string;
  startDate?: string;
  endDate?: string;
}

const PAGE_SIZE = 60;

/** Saves `usePhotoImage` a request for each of `images`. */
export function cachePhotoImages(images: PhotoImage[]): void {
  for (const image of images) queryClient.setQueryData(['photoImage', image.id], image);
}

export function usePhotoImage(id: string, isEnabled: boolean): UseQueryResult<PhotoImage> {
  return useQuery({
    queryKey: ['photoImage', id],
    queryFn: () =>
      callApi((api) => api.GET('/api/v1/photos/{id}/image', { params: { path: { id } } })),
    enabled: isEnabled,
    staleTime: 'static',
  });
}

export function usePhotos(filter: PhotoFilter): PagedQuery<Photo> {
  return usePagedQuery(['photos', filter], async (cursor) => {
    const query = { ...filter, cursor, limit: PAGE_SIZE };
    const page = await callApi((api) => api.GET('/api/v1/photos', { params: { query } }));
    cachePhotoImages(page.items);
    return page;
  });
}

export function usePhoto(id: string): UseQueryResult<Photo> {
  return useQuery({
    queryKey: ['photo', id],
    queryFn: () => callApi((api) => api.GET('/api/v1/photos/{id}', { params: { path: { id } } })),
    // The editor keeps the values that it opens with, so it must not open with outdated ones.
    gcTime: 0,
  });
}

export function usePhotoMap(query: PhotoFilter): UseQueryResult<Schemas['PhotoMapDto']> {
  return useQuery({
    queryKey: ['photoMap', query],
    queryFn: () => callApi((api) => api.GET('/api/v1/photos/map', { params: { query } })),
  });
}

export function usePhotoMonths(): UseQueryResult<Schemas['PhotoMonthDto'][]> {
  return useQuery({
    queryKey: ['photoMonths'],
    queryFn: () => callApi((api) => api.GET('/api/v1/photos/months')),
  });
}

export function fetchPhotoUsage(id: string): Promise<PhotoUsage> {
  return callApi((api) => api.GET('/api/v1/photos/{id}/usage', { params: { path: { id } } }));
}

export function useUpdatePhoto(id: string): Mutation<Schemas['UpdatePhotoDto']> {
  return useMutation({
    mutationFn: (body) =>
      callApi((api) => api.PATCH('/api/v1/photos/{id}', { params: { path: { id } }, body })),
  });
}

export function useDeletePhoto(): Mutation<string> {
  return useMutation({
    mutationFn: (id) =>
      callApi((api) => api.DELETE('/api/v1/photos/{id}', { params: { path: { id } } })),
    onSuccess: (_data, id) => queryClient.removeQueries({ queryKey: ['photoImage', id] }),
  });
}
