import { useMutation, useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { Schemas, Trip } from '@/types/models';
import { callApi } from './apiClient';
import type { Mutation, QueryDefinition } from './queryClient';

export const TRIPS_QUERY: QueryDefinition<Trip[]> = {
  queryKey: ['trips'],
  queryFn: () => callApi((api) => api.GET('/api/v1/trips')),
};

export function useTrips(): UseQueryResult<Trip[]> {
  return useQuery(TRIPS_QUERY);
}

export function useTrip(tripId: string | null): Trip | undefined {
  return useTrips().data?.find((trip) => trip.id === tripId);
}

/** Updates the trip with `id`, or creates one. */
export function useSaveTrip(id: string | undefined): Mutation<Schemas['CreateTripDto'], Trip> {
  return useMutation({
    mutationFn: (body) =>
      id
        ? callApi((api) => api.PATCH('/api/v1/trips/{id}', { params: { path: { id } }, body }))
        : callApi((api) => api.POST('/api/v1/trips', { body })),
  });
}

export function useRemoveTrip(): Mutation<string, Schemas['TripRemovalDto']> {
  return useMutation({
    mutationFn: (id) =>
      callApi((api) => api.DELETE('/api/v1/trips/{id}', { params: { path: { id } } })),
  });
}
