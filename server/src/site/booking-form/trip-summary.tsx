import { calendarOutline, timeOutline } from 'ionicons/icons';
import type { VNode } from 'preact';
import { formatFullDate, formatTime } from '../../common/format/format-time.js';
import { getTimeZoneName } from '../../common/time/get-time-zone-name.js';
import { Cover } from '../components/cover.js';
import { Icon } from '../components/icon.js';
import { formatTripFacts } from '../trips/public-trip.js';
import type { GuideTrip } from '../trips/public-trips.service.js';

interface TripSummaryProps extends GuideTrip {
  localStart: string | undefined;
  calendarPath: string;
}

export function TripSummary({ guide, trip, localStart, calendarPath }: TripSummaryProps): VNode {
  return (
    <section class="card trip-summary">
      <div class="trip-summary-heading">
        <Cover image={trip.images[0]} scene={trip.coverScene} variant="card" />
        <div>
          <h2 class="card-title">{trip.title}</h2>
          <p class="caption">{formatTripFacts(trip)}</p>
        </div>
      </div>
      {localStart && (
        <div class="trip-summary-time">
          <p>
            <Icon icon={calendarOutline} />
            {formatFullDate(localStart)}
            <a class="text-link" href={calendarPath} aria-label="Change date or time">
              Change
            </a>
          </p>
          <p>
            <Icon icon={timeOutline} />
            {formatTime(localStart)} {getTimeZoneName(guide.timeZone)}
          </p>
        </div>
      )}
    </section>
  );
}
