import { boatOutline, calendarOutline, peopleOutline, timeOutline } from 'ionicons/icons';
import type { VNode } from 'preact';
import { CALENDAR_FILE_NAME } from '../../bookings/guest-view/build-calendar-file.js';
import type { GuestBooking } from '../../bookings/guest-view/guest-booking.js';
import { formatCount } from '../../common/format/format-count.js';
import { formatFullDate, formatTimeRange } from '../../common/format/format-time.js';
import { getTimeZoneName } from '../../common/time/get-time-zone-name.js';
import { Cover } from '../components/cover.js';
import { Fact } from '../components/fact.js';
import { Icon } from '../components/icon.js';
import { Pill } from '../components/pill.js';
import type { Guide } from '../guides/guide.js';
import { STATUS_STYLES } from './status-styles.js';

/** A pending booking offers no calendar file, because its cancellation would not update the event. */
function findAction(
  booking: GuestBooking,
  guide: Guide,
): { label: string; href: string } | undefined {
  if (booking.status === 'pending') return undefined;
  return booking.status === 'confirmed'
    ? { label: 'Add to calendar', href: `/bookings/${booking.accessToken}/${CALENDAR_FILE_NAME}` }
    : { label: 'Book another trip', href: `${guide.path}#trips` };
}

export function TripSummaryCard({
  booking,
  guide,
}: {
  booking: GuestBooking;
  guide: Guide;
}): VNode {
  const { label, tone, icon } = STATUS_STYLES[booking.status];
  const action = findAction(booking, guide);
  return (
    <section class="card">
      <Cover image={booking.coverImage} scene={booking.coverScene} variant="card" />
      <div class="card-body stack">
        <div class="cluster spread">
          <h2>{booking.tripTitle}</h2>
          <Pill tone={tone} icon={icon}>
            {label}
          </Pill>
        </div>
        <div class="guest-booking-facts">
          <Fact icon={calendarOutline} label="Date">
            {formatFullDate(booking.localStart)}
          </Fact>
          <Fact icon={timeOutline} label={getTimeZoneName(booking.business.timeZone)}>
            {formatTimeRange(booking)}
          </Fact>
          <Fact icon={peopleOutline} label="Party">
            {formatCount(booking.partySize, 'guest')}
          </Fact>
          <Fact icon={boatOutline} label="Your guide">
            {booking.guideName}
          </Fact>
        </div>
        {action && (
          <a class="button button-secondary" href={action.href}>
            <Icon icon={calendarOutline} />
            {action.label}
          </a>
        )}
      </div>
    </section>
  );
}
