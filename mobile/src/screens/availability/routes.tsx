import type { ReactElement } from 'react';
import { EDITOR_OPTIONS, Stack } from '@/navigation/Stack';
import type { DateOverride } from '@/services/availabilityService';
import { AvailabilityPreviewScreen } from './AvailabilityPreviewScreen';
import { AvailabilityScreen } from './AvailabilityScreen';
import { DateOverrideEditorScreen } from './DateOverrideEditorScreen';

export type AvailabilityRoutes = {
  Availability: undefined;
  AvailabilityPreview: undefined;
  /** Without `override`, it creates one in the hours of `userId`. */
  DateOverrideEditor: { userId: string; override?: DateOverride };
};

export const AVAILABILITY_LINKS = {
  Availability: 'availability',
  AvailabilityPreview: 'availability/preview',
};

export function renderAvailabilityScreens(): ReactElement {
  return (
    <>
      <Stack.Screen name="Availability" component={AvailabilityScreen} />
      <Stack.Screen name="AvailabilityPreview" component={AvailabilityPreviewScreen} />
      <Stack.Screen
        name="DateOverrideEditor"
        component={DateOverrideEditorScreen}
        options={EDITOR_OPTIONS}
      />
    </>
  );
}
