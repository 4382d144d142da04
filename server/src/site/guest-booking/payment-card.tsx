import type { VNode } from 'preact';
import { listAmountRows } from '../../bookings/guest-view/list-amount-rows.js';
import { Pill } from '../components/pill.js';
import type { PaymentProps } from './checkout-state.js';
import { describePaymentState } from './describe-payment-state.js';
import { PaymentOptions } from './payment-options.js';

export function PaymentCard({ booking, checkout }: PaymentProps): VNode {
  const state = describePaymentState({ booking, checkout });
  return (
    <section class="card card-body stack guest-booking-payment">
      <div class="stack tight">
        <div class="cluster spread">
          <h2 class="card-title">Payment</h2>
          <Pill tone={state.tone}>{state.label}</Pill>
        </div>
        <p class="figure">{state.figure}</p>
        {state.message && <p class="caption">{state.message}</p>}
      </div>
      <PaymentOptions booking={booking} checkout={checkout} />
      <dl class="amount-rows">
        {listAmountRows(booking).map(({ label, value }) => (
          <div class="cluster spread">
            <dt class="muted">{label}</dt>
            <dd>
              <strong>{value}</strong>
            </dd>
          </div>
        ))}
      </dl>
    </section>
  );
}
