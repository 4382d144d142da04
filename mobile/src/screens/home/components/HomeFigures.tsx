import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { type Figure, FigureStrip } from '@/components/FigureStrip';
import { useBusiness } from '@/hooks/useAccount';
import type { Home } from '@/services/homeService';
import { useUnreadCount } from '@/services/messageService';
import { formatRoundedMoney } from '@/utils/money';

export function HomeFigures({ home }: { home: Home }): ReactElement {
  const navigation = useNavigation();
  const business = useBusiness();
  const unreadCount = useUnreadCount();

  const figures: Figure[] = [
    {
      value: String(home.pendingCount),
      label: 'Pending',
      onPress: () =>
        navigation.navigate('Tabs', {
          screen: 'Calendar',
          params: { view: 'list', filter: 'pending' },
        }),
    },
    {
      value: String(unreadCount ?? '–'),
      label: 'Unread',
      onPress: () => navigation.navigate('Tabs', { screen: 'Inbox' }),
    },
  ];
  if (home.revenueLast7Days !== null) {
    figures.unshift({
      value: formatRoundedMoney(home.revenueLast7Days, business),
      label: 'Last 7 days',
      onPress: () => navigation.navigate('Insights'),
    });
  }
  return <FigureStrip figures={figures} />;
}
