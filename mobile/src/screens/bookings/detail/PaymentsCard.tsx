import type { ReactElement } from 'react';
import { View } from 'react-native';
import { ProgressBar } from 'react-native-paper';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { needsStatusDecision } from '@/components/schedule/StatusButtons';
import { Text } from '@/components/Text';
import { useBusiness } from '@/hooks/useAccount';
import { useColors } from '@/hooks/useColors';
import { PaymentSetupWarning } from '@/screens/payments/PaymentSetupWarning';
import type { BookingDetail } from '@/types/models';
import { formatMoney } from '@/utils/money';
import { describeBalance } from './describeBalance';
import { PaymentLinkButtons } from './PaymentLinkButtons';
import { PaymentRow } from './PaymentRow';

interface PaymentsCardProps {
  booking: BookingDetail;
  onRecordPayment: () => void;
}

export function PaymentsCard({ booking, onRecordPayment }: PaymentsCardProps): ReactElement {
  const business = useBusiness();
  const colors = useColors();
  const { amountPaid, totalPrice } = booking;
  // An expired link matters only until another link or a payment follows it.
  const payments = booking.payments.filter(
    (payment) => payment.status !== 'expired' || payment === booking.payments.at(-1),
  );
  // Otherwise the footer has this button.
  const hasRecordButton =
    booking.allowedActions.includes('recordPayment') && needsStatusDecision(booking);
  const hasLatePayment =
    (booking.status === 'cancelled' || amountPaid > totalPrice) &&
    payments.some((payment) => payment.isLate && payment.status === 'paid');
  return (
    <Card>
      <View className="flex-row flex-wrap items-center justify-between gap-x-2">
        <Text variant="section">{describeBalance(booking, business)}</Text>
        <Text color="textMuted">{`${formatMoney(amountPaid, business)} of ${formatMoney(totalPrice, business)} paid`}</Text>
      </View>
      <View aria-hidden className="-mt-1 h-2">
        <ProgressBar
          animatedValue={amountPaid >= totalPrice ? 1 : amountPaid / totalPrice}
          color={colors.successFill}
          style={{ height: 8, borderRadius: 4 }}
        />
      </View>
      {payments.length > 0 && (
        <View className="-my-2.5">
          {payments.map((payment) => (
            <PaymentRow key={payment.id} booking={booking} payment={payment} />
          ))}
        </View>
      )}
      {hasLatePayment && (
        <Banner
          tone="warning"
          title="Paid after its link had expired"
          message="If you send it back, tap the payment to mark it as refunded."
        />
      )}
      {payments.some((payment) => payment.status === 'open') && <PaymentSetupWarning />}
      {booking.allowedActions.includes('sendPaymentLink') && (
        <PaymentLinkButtons booking={booking} />
      )}
      {hasRecordButton && (
        <Button
          isCompact
          variant="outline"
          icon="cash-outline"
          label="Record payment"
          onPress={onRecordPayment}
        />
      )}
    </Card>
  );
}
