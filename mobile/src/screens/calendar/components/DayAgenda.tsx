import type { ReactElement } from 'react';
import { IconWell } from '@/components/IconWell';
import { ListCard } from '@/components/ListCard';
import { ListRow } from '@/components/ListRow';
import { BookingCard } from '@/components/schedule/BookingCard';
import { CONFLICT_PILL } from '@/components/schedule/bookingPills';
import { ScheduleCard } from '@/components/schedule/ScheduleCard';
import { Section } from '@/components/Section';
import { useIsNarrow } from '@/hooks/useIsNarrow';
import { formatDate, formatLongDate, formatSpan } from '@/utils/formatTime';
import { getDayRange } from '@/utils/localTime';
import { listConflictingIds, listItemsOnDate, type ScheduleItem } from '@/utils/scheduleItems';
import type { CalendarViewProps } from '../DateSelection';
import { useCalendarActions } from '../useCalendarActions';
import { useOpenItem } from '../useOpenItem';
import { DayHoursRow } from './DayHoursRow';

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
      userId={item.kind === 'block' ? item.block.userId : item.busyTime.userId}
      pill={hasConflict ? CONFLICT_PILL : undefined}
      onPress={openItem}
    />
  );
}

interface DayAgendaProps extends Omit<CalendarViewProps, 'onSelectDate'> {
  items: ScheduleItem[];
}

export function DayAgenda({ date, today, userId, items }: DayAgendaProps): ReactElement {
  const { openQuickBook, openBlockEditor } = useCalendarActions(userId);
  const isNarrow = useIsNarrow();
  const dayItems = listItemsOnDate(items, date);
  const conflictingIds = listConflictingIds(dayItems);
  return (
    <Section
      title={isNarrow ? formatDate(date) : formatLongDate(date)}
      action={{ label: 'Block time', onPress: () => openBlockEditor(getDayRange(date)) }}
    >
      {date >= today && <DayHoursRow date={date} filteredUserId={userId} />}
      {dayItems.map((item) => (
        <AgendaCard key={item.id} item={item} hasConflict={conflictingIds.has(item.id)} />
      ))}
      {dayItems.length === 0 && (
        <ListCard>
          <ListRow
            title="Nothing booked"
            subtitle={openQuickBook && 'Tap to book this day'}
            leading={<IconWell icon="sunny-outline" tone="success" />}
            onPress={openQuickBook && ((): void => openQuickBook(date))}
          />
        </ListCard>
      )}
    </Section>
  );
}
