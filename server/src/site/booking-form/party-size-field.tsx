import type { VNode } from 'preact';
import { formatCount } from '../../common/format/format-count.js';
import { formatMoney } from '../../common/format/format-money.js';
import { listPricesByPartySize } from '../../trips/calculate-price.js';
import { Choice } from '../components/choice.js';
import type { FormState } from '../http/validate-form.js';
import type { GuideTrip } from '../trips/public-trips.service.js';

/** Every party size has its own total. The stylesheet shows the one that follows the checked tile. */
export function PartySizeField({ guide, trip, form }: GuideTrip & { form: FormState }): VNode {
  return (
    <fieldset id="partySize">
      <legend class="card-title">How many are coming?</legend>
      <div class="choices party-sizes">
        {listPricesByPartySize(trip, trip.capacity).map(({ partySize, totalPrice, depositDue }) => (
          <>
            <Choice
              name="partySize"
              value={String(partySize)}
              isChecked={form.values.partySize === String(partySize)}
            >
              {partySize}
              <span class="visually-hidden">{partySize === 1 ? ' guest' : ' guests'}</span>
            </Choice>
            <p class="party-total">
              <span>
                <strong>Total for {formatCount(partySize, 'guest')}</strong>
                <span class="caption">
                  {depositDue > 0
                    ? `Includes the ${formatMoney(depositDue, guide)} deposit`
                    : 'No deposit'}
                </span>
              </span>
              <span class="figure">{formatMoney(totalPrice, guide)}</span>
            </p>
          </>
        ))}
      </div>
      {form.errors.partySize && <p class="field-error">{form.errors.partySize}</p>}
    </fieldset>
  );
}
