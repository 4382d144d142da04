import type { VNode } from 'preact';
import { ErrorSummary } from '../components/error-summary.js';
import { TextField } from '../components/text-field.js';
import type { FormState } from '../http/validate-form.js';
import { GuideLayout } from '../layout/guide-layout.js';
import { getDatePart } from '../trips/local-dates.js';
import { CALENDAR_ANCHOR } from '../trips/month-calendar.js';
import { buildTripAddress } from '../trips/public-trip.js';
import type { GuideTrip } from '../trips/public-trips.service.js';
import { describeConfirmation } from '../guides/describe-confirmation.js';
import { AlternativeTimes } from './alternative-times.js';
import { PartySizeField } from './party-size-field.js';
import { TripSummary } from './trip-summary.js';

interface BookingFormPageProps extends GuideTrip {
  form: FormState;
  /** Set when the form's `localStart` is not open. */
  alternativeTimes: string[] | undefined;
}

function ContactFields({ form }: { form: FormState }): VNode {
  return (
    <div class="card card-body stack">
      <h2 class="card-title">Your details</h2>
      <TextField form={form} name="name" label="Name" autoComplete="name" maxLength={100} />
      <div class="field-row">
        <TextField
          form={form}
          name="email"
          label="Email"
          type="email"
          autoComplete="email"
          maxLength={254}
          hint="Your confirmation goes here."
        />
        <TextField
          form={form}
          name="phone"
          label="Phone"
          type="tel"
          autoComplete="tel"
          maxLength={40}
          hint="In case the weather changes."
          isOptional
        />
      </div>
      <TextField
        form={form}
        name="notes"
        label="Notes for your guide"
        type="multiline"
        maxLength={5000}
        isOptional
      />
    </div>
  );
}

function GuestFields({ guide, trip, form }: GuideTrip & { form: FormState }): VNode {
  return (
    <>
      <div class="card card-body">
        <PartySizeField guide={guide} trip={trip} form={form} />
      </div>
      <ContactFields form={form} />
      {guide.cancellationPolicy && (
        <p class="caption multiline">
          <strong>Cancellation policy.</strong> {guide.cancellationPolicy}
        </p>
      )}
      {/* The error summary links an `idempotencyKey` error here: its remedy is to submit again. */}
      <button id="idempotencyKey" class="button">
        {guide.instantBook ? 'Book now' : 'Send request'}
      </button>
      <p class="caption booking-footnote">
        {describeConfirmation(guide)} You pay nothing on this page.
      </p>
    </>
  );
}

export function BookingFormPage({
  guide,
  trip,
  form,
  alternativeTimes,
}: BookingFormPageProps): VNode {
  const { localStart, idempotencyKey } = form.values;
  const tripPath = buildTripAddress(guide.path, trip.id);
  const calendarPath = `${tripPath}?date=${getDatePart(localStart ?? guide.today)}#${CALENDAR_ANCHOR}`;
  const hasOpenTime = !alternativeTimes || alternativeTimes.length > 0;
  const title = guide.instantBook ? 'Book your trip' : 'Request your trip';
  return (
    <GuideLayout guide={guide} section="Trips" title={title}>
      <div class="container section stack booking-page">
        <h1>{title}</h1>
        <ErrorSummary
          title={guide.instantBook ? 'You’re not booked yet' : 'Your request isn’t sent yet'}
          errors={form.errors}
        />
        <div class="booking-layout">
          <TripSummary
            guide={guide}
            trip={trip}
            localStart={alternativeTimes ? undefined : localStart}
            calendarPath={calendarPath}
          />
          <form class="stack" method="post" action={`${tripPath}/book`}>
            <input type="hidden" name="idempotencyKey" value={idempotencyKey} />
            {alternativeTimes ? (
              <AlternativeTimes
                guide={guide}
                localStarts={alternativeTimes}
                calendarPath={calendarPath}
              />
            ) : (
              <input type="hidden" name="localStart" value={localStart} />
            )}
            {hasOpenTime && <GuestFields guide={guide} trip={trip} form={form} />}
          </form>
        </div>
      </div>
    </GuideLayout>
  );
}
