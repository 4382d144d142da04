import { calendarOutline } from 'ionicons/icons';
import type { VNode } from 'preact';
import { formatMoney } from '../../common/format/format-money.js';
import { formatDate, formatLongDate, formatTime } from '../../common/format/format-time.js';
import { Choice } from '../components/choice.js';
import { ContactButtons } from '../components/contact-links.js';
import { Icon } from '../components/icon.js';
import { Notice } from '../components/notice.js';
import { TimesLegend } from '../components/times-legend.js';
import { getDatePart } from './local-dates.js';
import { CALENDAR_ANCHOR, MonthCalendar } from './month-calendar.js';
import { buildTripAddress, calculateAdvertisedPrice } from './public-trip.js';
import type { GuideTrip, SlotMonth } from './public-trips.service.js';

export interface SlotPickerProps extends GuideTrip {
  slotMonth: SlotMonth;
  requestedDate: string | undefined;
}

function TimeForm({
  guide,
  trip,
  date,
  localStarts,
}: GuideTrip & { date: string; localStarts: string[] }): VNode {
  const { partySize, totalPrice, depositDue } = calculateAdvertisedPrice(trip);
  return (
    <form action={`${buildTripAddress(guide.path, trip.id)}/book`}>
      <fieldset>
        <TimesLegend label={formatLongDate(date)} timeZone={guide.timeZone} />
        <div class="choices">
          {localStarts.map((localStart, index) => (
            <Choice name="localStart" value={localStart} isChecked={index === 0}>
              {formatTime(localStart)}
            </Choice>
          ))}
        </div>
      </fieldset>
      <div class="price-bar">
        <div>
          <p class="figure">{formatMoney(totalPrice, guide)}</p>
          <p class="caption">
            for {partySize}
            {depositDue > 0 && ` · ${formatMoney(depositDue, guide)} deposit`}
          </p>
        </div>
        <button class="button">Continue</button>
      </div>
    </form>
  );
}

function NoOpenDates({ guide }: Pick<GuideTrip, 'guide'>): VNode {
  const hasContact = Boolean(guide.contactPhone ?? guide.contactEmail);
  return (
    <div class="card empty-state">
      <span class="icon-well tone-info">
        <Icon icon={calendarOutline} />
      </span>
      <h2 class="card-title">No open dates right now</h2>
      <p class="muted">
        {hasContact ? 'Get in touch to ask about a date.' : 'Check back soon for new dates.'}
      </p>
      <ContactButtons guide={guide} />
      <a class="text-link" href={`${guide.path}#trips`}>
        See all trips
      </a>
    </div>
  );
}

/** A month of open days, and the times of `requestedDate` or else of the first open day. */
export function SlotPicker({ guide, trip, slotMonth, requestedDate = '' }: SlotPickerProps): VNode {
  const { month, localStarts, firstOpenDate } = slotMonth;
  const openDates = new Set(localStarts.map(getDatePart));
  const date = openDates.has(requestedDate) ? requestedDate : [...openDates][0];
  if (!date && !firstOpenDate) return <NoOpenDates guide={guide} />;
  return (
    <div class="slot-picker">
      <MonthCalendar guide={guide} month={month} openDates={openDates} selectedDate={date} />
      {date && (
        <TimeForm
          guide={guide}
          trip={trip}
          date={date}
          localStarts={localStarts.filter((localStart) => localStart.startsWith(date))}
        />
      )}
      {firstOpenDate && (
        <Notice tone="neutral" icon={calendarOutline}>
          No open dates this month. The first open date is{' '}
          <a href={`?date=${firstOpenDate}#${CALENDAR_ANCHOR}`}>{formatDate(firstOpenDate)}</a>.
        </Notice>
      )}
    </div>
  );
}
