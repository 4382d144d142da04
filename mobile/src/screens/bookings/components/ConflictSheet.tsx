import type { ReactElement } from 'react';
import { Button } from '@/components/Button';
import { Field } from '@/components/form/Field';
import { IconWell } from '@/components/IconWell';
import { ListCard } from '@/components/ListCard';
import { ListRow } from '@/components/ListRow';
import { QueryView } from '@/components/query/QueryView';
import { ScheduleCard } from '@/components/schedule/ScheduleCard';
import { Sheet } from '@/components/Sheet';
import { useLocalNow } from '@/hooks/useLocalNow';
import { useSchedule } from '@/services/calendarService';
import { useTrip } from '@/services/tripService';
import type { Conflict } from '@/types/models';
import { getConflictTitle } from '@/utils/describeConflict';
import { formatDateTime, formatSpan } from '@/utils/formatTime';
import { shiftDate } from '@/utils/localTime';
import { listNearestOpenStarts, SEARCH_RADIUS_DAYS, type SlotCriteria } from '../slots';
import type { RefusedSlot } from '../useBookingConflict';

function ConflictCard({ conflict }: { conflict: Conflict }): ReactElement {
  const trip = useTrip(conflict.tripId);
  return (
    <ScheduleCard
      kind={conflict.kind}
      tripId={conflict.tripId}
      timeText={formatSpan(conflict)}
      title={getConflictTitle(conflict)}
      subtitle={trip?.title}
      userId={conflict.userId}
    />
  );
}

interface ConflictSheetProps {
  refusedSlot: RefusedSlot;
  criteria: SlotCriteria;
  onPickStart: (localStart: string) => void;
  onClose: () => void;
}

/** Names what is in the way of a booking, and offers the nearest open times. */
export function ConflictSheet({
  refusedSlot: { localStart, conflicts },
  criteria,
  onPickStart,
  onClose,
}: ConflictSheetProps): ReactElement {
  const localNow = useLocalNow();
  const scheduleQuery = useSchedule(
    shiftDate(localStart, -SEARCH_RADIUS_DAYS),
    shiftDate(localStart, SEARCH_RADIUS_DAYS + 1),
  );
  return (
    <Sheet
      title="That time is taken"
      subtitle="What you entered is kept"
      leading={<IconWell icon="alert-circle" tone="danger" />}
      onClose={onClose}
    >
      {conflicts.map((conflict, index) => (
        <ConflictCard key={index} conflict={conflict} />
      ))}
      <QueryView query={scheduleQuery} subject="open times" skeletonHeights={[176]}>
        {(items) => {
          const openStarts = listNearestOpenStarts(items, criteria, localStart, localNow);
          return (
            <Field
              label="Closest open times"
              hint={
                openStarts.length === 0
                  ? 'Nothing is open within two weeks of that day.'
                  : undefined
              }
            >
              <ListCard>
                {openStarts.map((start) => (
                  <ListRow
                    key={start}
                    title={formatDateTime(start)}
                    onPress={() => {
                      onPickStart(start);
                      onClose();
                    }}
                  />
                ))}
              </ListCard>
            </Field>
          );
        }}
      </QueryView>
      <Button label="Pick another time" variant="outline" onPress={onClose} />
    </Sheet>
  );
}
