import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { ActionSheet } from '@/components/ActionSheet';
import { Icon, type IconName } from '@/components/Icon';
import { IconWell } from '@/components/IconWell';
import { ListRow } from '@/components/ListRow';
import { Text } from '@/components/Text';
import type { Tone } from '@/constants/tokens';
import { useBusiness } from '@/hooks/useAccount';
import { usePaymentAction } from '@/screens/payments/usePaymentAction';
import type { Booking, Payment } from '@/types/models';
import { joinDetails } from '@/utils/formatText';
import { formatShortDate } from '@/utils/formatTime';
import { convertToLocalTime } from '@/utils/localTime';
import { formatMoney } from '@/utils/money';

const METHODS: Record<Payment['method'], { label: string; icon: IconName }> = {
  card_link: { label: 'Payment link', icon: 'card-outline' },
  cash: { label: 'Cash', icon: 'cash-outline' },
  other: { label: 'Other payment', icon: 'wallet-outline' },
};

const STATUSES: Record<Payment['status'], { label: string; tone: Tone }> = {
  open: { label: 'Unpaid', tone: 'warning' },
  paid: { label: 'Paid', tone: 'success' },
  failed: { label: 'Failed', tone: 'danger' },
  refunded: { label: 'Refunded', tone: 'accent' },
  expired: { label: 'Expired', tone: 'neutral' },
};

const PURPOSE_LABELS = { deposit: 'Deposit', balance: 'Balance' };

export function PaymentRow({
  booking,
  payment,
}: {
  booking: Booking;
  payment: Payment;
}): ReactElement {
  const business = useBusiness();
  const action = usePaymentAction(booking, payment);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const method = METHODS[payment.method];
  const status = STATUSES[payment.status];
  const title = payment.purpose ? PURPOSE_LABELS[payment.purpose] : method.label;
  const localTime = convertToLocalTime(payment.paidAt ?? payment.createdAt, business.timeZone);
  const isVoid = payment.status !== 'open' && payment.status !== 'paid';
  return (
    <>
      <ListRow
        title={title}
        subtitle={joinDetails(payment.purpose !== null && method.label, formatShortDate(localTime))}
        leading={<IconWell icon={method.icon} tone={status.tone} />}
        trailing={
          <View className="items-end">
            <Text
              variant="row"
              color={isVoid ? 'textMuted' : 'text'}
              className={isVoid ? 'line-through' : ''}
            >
              {formatMoney(payment.amount, business)}
            </Text>
            <View className="flex-row items-center">
              <Text variant="tag" color={status.tone}>
                {status.label}
              </Text>
              {action && <Icon name="chevron-forward" size={14} color={status.tone} />}
            </View>
          </View>
        }
        hasChevron={false}
        onPress={action ? (): void => setIsSheetOpen(true) : undefined}
      />
      {isSheetOpen && action && (
        <ActionSheet title={title} actions={[action]} onClose={() => setIsSheetOpen(false)} />
      )}
    </>
  );
}
