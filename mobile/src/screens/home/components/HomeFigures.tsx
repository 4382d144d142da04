import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { type Figure, FigureStrip } from '@/components/FigureStrip';
import { useBusiness } from '@/hooks/useAccount';
import type { ListFilter } from '@/screens/calendar/routes';
import type { Home } from '@/services/homeService';
import { formatRoundedMoney } from '@/utils/money';

export function HomeFigures({ home }: { home: Home }): ReactElement {
  const navigation = useNavigation();
  const business = useBusiness();
  const openBookings = (filter: ListFilter): void =>
    navigation.navigate('Tabs', { screen: 'Calendar', params: { view: 'list', filter } });

  const figures: Figure[] = [
    { value: String(home.pendingCount), label: 'Pending', onPress: () => openBookings('pending') },
    {
      value: String(home.weekBookingCount),
      label: 'Next 7 days',
      onPress: () => openBookings('upcoming'),
    },
  ];
  if (home.revenueLast7Days !== null) {
    figures.unshift({
      value: formatRoundedMoney(home.revenueLast7Days, business),
      label: 'Last 7 days',
    });
  }
  return <FigureStrip figures={figures} />;
}
