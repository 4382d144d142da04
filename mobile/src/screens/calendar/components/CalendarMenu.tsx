import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { ActionSheet, type SheetAction } from '@/components/ActionSheet';
import { IconButton } from '@/components/IconButton';
import { usePermission } from '@/hooks/useAccount';
import { useMembers } from '@/services/memberService';
import { formatLongDate } from '@/utils/formatTime';
import { getDayRange } from '@/utils/localTime';
import type { CalendarViewProps } from '../DateSelection';
import type { CalendarView } from '../routes';
import { useCalendarActions } from '../useCalendarActions';

interface CalendarMenuProps extends CalendarViewProps {
  view: CalendarView;
  isFilterShown: boolean;
  /** Undefined when the filter is always shown. */
  onToggleFilter: (() => void) | undefined;
}

export function CalendarMenu({
  view,
  date,
  today,
  onSelectDate,
  userId,
  isFilterShown,
  onToggleFilter,
}: CalendarMenuProps): ReactElement {
  const navigation = useNavigation();
  const { openBlockEditor } = useCalendarActions(userId);
  const [isOpen, setIsOpen] = useState(false);
  const { data: members = [] } = useMembers();
  const canFilter = usePermission('viewAllBookings') && members.length > 1;
  const canEditHours = usePermission('editOwnHours');
  const isAwayFromToday = date !== today && view !== 'list';

  const actions: (SheetAction | false)[] = [
    isAwayFromToday && {
      label: 'Go to today',
      description: formatLongDate(today),
      icon: 'today-outline',
      onPress: (): void => onSelectDate(today),
    },
    (canFilter || isFilterShown) &&
      onToggleFilter !== undefined && {
        label: isFilterShown ? 'Remove team filter' : 'Filter by team member',
        description: isFilterShown ? 'See everyone’s schedule' : 'See one person’s schedule',
        icon: 'people-outline',
        tone: 'accent',
        onPress: onToggleFilter,
      },
    {
      label: 'Block time',
      description: 'Hours, a day or several days',
      icon: 'ban-outline',
      tone: 'neutral',
      onPress: (): void => openBlockEditor(getDayRange(date)),
    },
    canEditHours && {
      label: 'Availability',
      description: 'When guests can book',
      icon: 'time-outline',
      tone: 'success',
      onPress: (): void => navigation.navigate('Availability'),
    },
    {
      label: 'Calendar connections',
      description: 'Google and booking sites',
      icon: 'sync-outline',
      onPress: (): void => navigation.navigate('CalendarConnections'),
    },
  ];
  return (
    <>
      <IconButton icon="options-outline" label="Calendar options" onPress={() => setIsOpen(true)} />
      {isOpen && (
        <ActionSheet
          title="Calendar options"
          actions={actions.filter((action) => action !== false)}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
