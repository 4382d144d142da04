import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { IconWell } from '@/components/IconWell';
import { ListCard } from '@/components/ListCard';
import { ListRow } from '@/components/ListRow';
import { BookingCard } from '@/components/schedule/BookingCard';
import { CONFLICT_PILL } from '@/components/schedule/bookingPills';
import { ScheduleCard } from '@/components/schedule/ScheduleCard';
import { Section } from '@/components/Section';
import { useQuickBookAction } from '@/hooks/useQuickBookAction';
import { formatLongDate, formatSpan } from '@/utils/formatTime';
import { getDayRange } from '@/utils/localTime';
import { listConflictingIds, listItemsOnDate, type ScheduleItem } from '@/utils/scheduleItems';
import { useOpenItem } from '../useOpenItem';

function AgendaCard({
  item,
  hasConflict,
}: {
  item: ScheduleItem;
  hasConflict: boolean;
}): ReactElement {
  const openItem = useOpenItem(item);
  if (item.kind === 'booking')
    return <BookingCard booking={item.booking} hasConflict={hasConflict} />;
  return (
    <ScheduleCard
      kind={item.kind}
      timeText={formatSpan(item)}
      title={item.title}
      pill={hasConflict ? CONFLICT_PILL : undefined}
      onPress={openItem}
    />
  );
}

export function DayAgenda({ date, items }: { date: string; items: ScheduleItem[] }): ReactElement {
  const navigation = useNavigation();
  const quickBookAction = useQuickBookAction({ localStart: date });
  const dayItems = listItemsOnDate(items, date);
  const conflictingIds = listConflictingIds(dayItems);
  return (
    <Section
      title={formatLongDate(date)}
      action={{
        label: 'Block time',
        onPress: () => navigation.navigate('BlockEditor', getDayRange(date)),
      }}
    >
      {dayItems.map((item) => (
        <AgendaCard key={item.id} item={item} hasConflict={conflictingIds.has(item.id)} />
      ))}
      {dayItems.length === 0 && (
        <ListCard>
          <ListRow
            title="Nothing booked"
            subtitle={quickBookAction && 'Tap to book a trip on this day'}
            leading={<IconWell icon="sunny-outline" tone="success" />}
            onPress={quickBookAction?.onPress}
          />
        </ListCard>
      )}
    </Section>
  );
}
