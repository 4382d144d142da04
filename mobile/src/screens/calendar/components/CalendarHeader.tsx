import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { ActionSheet, type SheetAction } from '@/components/ActionSheet';
import { IconButton } from '@/components/IconButton';
import { ScreenHeader } from '@/components/screen/ScreenHeader';
import { formatDateRange, formatLocal, formatLongDate } from '@/utils/formatTime';
import { getDayRange, getMonthPart, getWeekStart, shiftDate, shiftMonth } from '@/utils/localTime';
import type { DateSelection } from '../DateSelection';
import type { CalendarView } from '../routes';

function formatTitle(view: CalendarView, date: string, isNarrow: boolean): string {
  if (view === 'list') return 'Bookings';
  if (view === 'month') return formatLocal(date, isNarrow ? 'MMM yyyy' : 'MMMM yyyy');
  const weekStart = getWeekStart(date);
  return formatDateRange(weekStart, shiftDate(weekStart, 6));
}

export function CalendarHeader({
  view,
  date,
  today,
  onSelectDate,
}: DateSelection & { view: CalendarView }): ReactElement {
  const navigation = useNavigation();
  const { width, fontScale } = useWindowDimensions();
  const [isMenuOpen, setIsMenuOpen] = useState(false);

  function shiftPeriod(periodCount: number): void {
    if (view === 'week') return onSelectDate(shiftDate(date, 7 * periodCount));
    const month = shiftMonth(getMonthPart(date), periodCount);
    onSelectDate(month === getMonthPart(today) ? today : `${month}-01`);
  }

  const actions: SheetAction[] = [
    {
      label: 'Block time',
      description: 'Hours, a day or several days',
      icon: 'ban-outline',
      tone: 'neutral',
      onPress: () => navigation.navigate('BlockEditor', getDayRange(date)),
    },
  ];
  if (date !== today && view !== 'list') {
    actions.unshift({
      label: 'Go to today',
      description: formatLongDate(today),
      icon: 'today-outline',
      onPress: () => onSelectDate(today),
    });
  }

  return (
    <ScreenHeader kind="tab" title={formatTitle(view, date, width / fontScale < 385)}>
      {view !== 'list' && (
        <>
          <IconButton
            icon="chevron-back"
            label={`Previous ${view}`}
            onPress={() => shiftPeriod(-1)}
          />
          <IconButton
            icon="chevron-forward"
            label={`Next ${view}`}
            onPress={() => shiftPeriod(1)}
          />
        </>
      )}
      <IconButton
        icon="options-outline"
        label="Calendar options"
        onPress={() => setIsMenuOpen(true)}
      />
      {isMenuOpen && (
        <ActionSheet
          title="Calendar options"
          actions={actions}
          onClose={() => setIsMenuOpen(false)}
        />
      )}
    </ScreenHeader>
  );
}
