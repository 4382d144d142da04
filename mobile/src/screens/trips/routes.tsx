import type { ReactElement } from 'react';
import { EDITOR_OPTIONS, Stack } from '@/navigation/Stack';
import { TripEditorScreen } from './TripEditorScreen';
import { TripsScreen } from './TripsScreen';

export type TripRoutes = {
  Trips: undefined;
  TripEditor: { tripId: string } | undefined;
};

export const TRIP_LINKS = { Trips: 'trips' };

export function renderTripScreens(): ReactElement {
  return (
    <>
      <Stack.Screen name="Trips" component={TripsScreen} />
      <Stack.Screen name="TripEditor" component={TripEditorScreen} options={EDITOR_OPTIONS} />
    </>
  );
}
