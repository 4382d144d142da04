import type { PropsWithChildren, ReactElement } from 'react';
import { IconButton } from '@/components/IconButton';
import { ScreenHeader } from '@/components/screen/ScreenHeader';
import { useIsNarrow } from '@/hooks/useIsNarrow';
import { formatDateRange, formatLocal, formatMonth } from '@/utils/formatTime';
import { getMonthPart, getWeekStart, shiftDate, shiftMonth } from '@/utils/localTime';
import type { DateSelection } from '../DateSelection';
import type { CalendarView } from '../routes';

const FULL_MONTH_NAME_WIDTH = 385;

function formatTitle(view: CalendarView, date: string, isNarrow: boolean): string {
  if (view === 'list') return 'Bookings';
  if (isNarrow) return formatLocal(date, 'MMM yyyy');
  if (view === 'month') return formatMonth(date);
  const weekStart = getWeekStart(date);
  return formatDateRange(weekStart, shiftDate(weekStart, 6));
}

export function CalendarHeader({
  view,
  date,
  today,
  onSelectDate,
  children,
}: PropsWithChildren<DateSelection & { view: CalendarView }>): ReactElement {
  const isNarrow = useIsNarrow(FULL_MONTH_NAME_WIDTH);

  function shiftPeriod(periodCount: number): void {
    if (view === 'week') return onSelectDate(shiftDate(date, 7 * periodCount));
    const month = shiftMonth(getMonthPart(date), periodCount);
    onSelectDate(month === getMonthPart(today) ? today : `${month}-01`);
  }

  return (
    <ScreenHeader kind="tab" title={formatTitle(view, date, isNarrow)}>
      {view !== 'list' && (
        <>
          <IconButton
            icon="chevron-back"
            label={`Previous ${view}`}
            onPress={() => shiftPeriod(-1)}
          />
          <IconButton
            icon="chevron-forward"
            label={`Next ${view}`}
            onPress={() => shiftPeriod(1)}
          />
        </>
      )}
      {children}
    </ScreenHeader>
  );
}
