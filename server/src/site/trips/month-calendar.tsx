import { chevronBack, chevronForward } from 'ionicons/icons';
import type { VNode } from 'preact';
import { formatMonthName } from '../../common/format/format-time.js';
import { Icon } from '../components/icon.js';
import type { Guide } from '../guides/guide.js';
import { getMonthPart, listMonthCells, shiftMonth } from './local-dates.js';

/** The id of the calendar. Its links end with it, so that each step lands on the calendar again. */
export const CALENDAR_ANCHOR = 'dates';

const WEEKDAY_NAMES = [
  'Sunday',
  'Monday',
  'Tuesday',
  'Wednesday',
  'Thursday',
  'Friday',
  'Saturday',
];

interface MonthCalendarProps {
  guide: Guide;
  month: string;
  openDates: Set<string>;
  selectedDate: string | undefined;
}

function MonthLink({ month, label, icon }: { month: string; label: string; icon: string }): VNode {
  return (
    <a class="calendar-step" href={`?month=${month}#${CALENDAR_ANCHOR}`} aria-label={label}>
      <Icon icon={icon} />
    </a>
  );
}

/** Open days are links. Closed days are hidden from screen readers. */
export function MonthCalendar({
  guide,
  month,
  openDates,
  selectedDate,
}: MonthCalendarProps): VNode {
  const monthName = formatMonthName(month);

  function renderCell(date: string | null, index: number): VNode {
    const dayNumber = date && Number(date.slice(-2));
    if (!date || !openDates.has(date)) return <span aria-hidden="true">{dayNumber}</span>;
    return (
      <a
        href={`?date=${date}#${CALENDAR_ANCHOR}`}
        aria-label={`${WEEKDAY_NAMES[index % 7]}, ${monthName} ${dayNumber}`}
        aria-current={date === selectedDate ? 'date' : undefined}
      >
        {dayNumber}
      </a>
    );
  }

  return (
    <nav id={CALENDAR_ANCHOR} class="calendar" aria-label="Open dates">
      <div class="calendar-heading">
        <h2 class="card-title">{`${monthName} ${month.slice(0, 4)}`}</h2>
        {month > getMonthPart(guide.today) && (
          <MonthLink month={shiftMonth(month, -1)} label="Previous month" icon={chevronBack} />
        )}
        {month < getMonthPart(guide.lastBookableDate) && (
          <MonthLink month={shiftMonth(month, 1)} label="Next month" icon={chevronForward} />
        )}
      </div>
      <div class="calendar-weekdays" aria-hidden="true">
        {WEEKDAY_NAMES.map(([initial]) => (
          <span>{initial}</span>
        ))}
      </div>
      <div class="calendar-days">{listMonthCells(month).map(renderCell)}</div>
    </nav>
  );
}
