import { type ReactElement, useState } from 'react';
import { Pill, type PillProps } from '@/components/Pill';
import { QueryView } from '@/components/query/QueryView';
import { Screen } from '@/components/screen/Screen';
import { ScreenHeader } from '@/components/screen/ScreenHeader';
import { ScrollBody } from '@/components/screen/ScrollBody';
import { useMembership, usePermission } from '@/hooks/useAccount';
import {
  type AvailabilityChanges,
  useAvailability,
  useSaveAvailability,
} from '@/services/availabilityService';
import { describeError } from '@/services/describeError';
import { showToast } from '@/utils/feedback';
import { BookingSettingsSection } from './components/BookingSettingsSection';
import { GuidePicker } from './components/GuidePicker';
import { InstantBookCard } from './components/InstantBookCard';
import { OverridesSection } from './components/OverridesSection';
import { PreviewFooter } from './components/PreviewFooter';
import { WeeklyHoursSection } from './components/WeeklyHoursSection';

const SAVED_PILL: PillProps = { label: 'Saved', tone: 'success', icon: 'checkmark' };
const PILLS_BY_STATUS = {
  idle: SAVED_PILL,
  success: SAVED_PILL,
  pending: { label: 'Saving…', tone: 'neutral' },
  error: { label: 'Not saved', tone: 'danger', icon: 'alert-circle' },
} satisfies Record<string, PillProps>;

function describeSaveError(error: unknown): string {
  return `Your last change wasn’t saved. ${describeError(error)}`;
}

export function AvailabilityScreen(): ReactElement {
  const membership = useMembership();
  const [userId, setUserId] = useState(membership.userId);
  const isBusinessHours = usePermission('manageBusiness') && userId === membership.userId;
  const availabilityQuery = useAvailability(userId);
  const saveAvailability = useSaveAvailability(userId);
  const isLoaded = availabilityQuery.data !== undefined;

  function saveChanges(changes: AvailabilityChanges): void {
    saveAvailability
      .mutateAsync(changes)
      .catch((error: unknown) => showToast('error', describeSaveError(error)));
  }

  const header = (
    <ScreenHeader title="Availability">
      {isLoaded && <Pill {...PILLS_BY_STATUS[saveAvailability.status]} />}
    </ScreenHeader>
  );
  return (
    <Screen header={header} footer={isLoaded && <PreviewFooter />}>
      <ScrollBody>
        <GuidePicker userId={userId} onChange={setUserId} />
        <QueryView query={availabilityQuery} subject="your hours" skeletonHeights={[66, 350, 130]}>
          {(availability) => (
            <>
              {isBusinessHours && (
                <InstantBookCard
                  isOn={availability.instantBook}
                  onChange={(instantBook) => saveChanges({ instantBook })}
                />
              )}
              <WeeklyHoursSection
                key={userId}
                rules={availability.rules}
                isBusinessHours={isBusinessHours}
                saveError={saveAvailability.error && describeSaveError(saveAvailability.error)}
                onChange={(rules) => saveChanges({ rules })}
              />
              <OverridesSection userId={userId} overrides={availability.overrides} />
              {isBusinessHours && (
                <BookingSettingsSection availability={availability} onChange={saveChanges} />
              )}
            </>
          )}
        </QueryView>
      </ScrollBody>
    </Screen>
  );
}
