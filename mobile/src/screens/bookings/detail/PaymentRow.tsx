import type { ReactElement } from 'react';
import type { IconName } from '@/components/Icon';
import { IconWell } from '@/components/IconWell';
import { ListRow } from '@/components/ListRow';
import { Text } from '@/components/Text';
import { useBusiness } from '@/hooks/useAccount';
import type { Payment } from '@/types/models';
import { formatShortDate } from '@/utils/formatTime';
import { convertToLocalTime } from '@/utils/localTime';
import { formatMoney } from '@/utils/money';

const METHODS: Record<Payment['method'], { label: string; icon: IconName }> = {
  card_link: { label: 'Payment link', icon: 'card-outline' },
  cash: { label: 'Cash', icon: 'cash-outline' },
  other: { label: 'Other payment', icon: 'wallet-outline' },
};

export function PaymentRow({ payment }: { payment: Payment }): ReactElement {
  const business = useBusiness();
  const { label, icon } = METHODS[payment.method];
  const localTime = convertToLocalTime(payment.paidAt ?? payment.createdAt, business.timeZone);
  return (
    <ListRow
      title={label}
      subtitle={`Paid ${formatShortDate(localTime)}`}
      leading={<IconWell icon={icon} tone="success" />}
      trailing={<Text variant="row">{formatMoney(payment.amount, business)}</Text>}
    />
  );
}
