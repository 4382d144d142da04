import { cashOutline, flashOutline, locationOutline, shieldCheckmarkOutline } from 'ionicons/icons';
import type { VNode } from 'preact';
import { formatCount } from '../../common/format/format-count.js';
import { formatMoney } from '../../common/format/format-money.js';
import { INCLUDED_PARTY_SIZE } from '../../trips/calculate-price.js';
import { Fact } from '../components/fact.js';
import { describeConfirmation } from '../guides/describe-confirmation.js';
import type { GuideTrip } from './public-trips.service.js';

function describePrice({ guide, trip }: GuideTrip): string {
  const basePrice = formatMoney(trip.basePrice, guide);
  const hasExtraCharge = trip.capacity > INCLUDED_PARTY_SIZE && trip.extraGuestPrice > 0;
  const price = hasExtraCharge
    ? `${basePrice} for up to ${INCLUDED_PARTY_SIZE} guests, then ${formatMoney(trip.extraGuestPrice, guide)} each.`
    : `${basePrice} for up to ${formatCount(trip.capacity, 'guest')}.`;
  return `${price} ${trip.depositPct > 0 ? `The deposit is ${trip.depositPct}%.` : 'No deposit.'}`;
}

export function TripDetails({ guide, trip }: GuideTrip): VNode {
  return (
    <section class="card card-body stack">
      <h2 class="card-title">Good to know</h2>
      <Fact icon={cashOutline} label="Price">
        {describePrice({ guide, trip })}
      </Fact>
      <Fact icon={flashOutline} label="Booking">
        {describeConfirmation(guide)}
      </Fact>
      {guide.homeWaters && (
        <Fact icon={locationOutline} label="Home waters">
          {guide.homeWaters}
        </Fact>
      )}
      {guide.cancellationPolicy && (
        <Fact icon={shieldCheckmarkOutline} label="Cancellation policy">
          {guide.cancellationPolicy}
        </Fact>
      )}
    </section>
  );
}
