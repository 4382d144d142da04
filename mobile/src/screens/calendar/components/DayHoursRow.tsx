import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { Switch } from '@/components/Switch';
import { Text } from '@/components/Text';
import { useMembership, usePermission } from '@/hooks/useAccount';
import { useCloseDate, useMemberHours, useReopenDate } from '@/services/availabilityService';
import { reportOutcome, showError, showSuccess } from '@/utils/feedback';
import { describeClosure, formatWindows } from '@/utils/formatHours';
import { formatDate } from '@/utils/formatTime';
import { listWindowsOnDate, selectOpenWindows } from '@/utils/openHours';

interface DateSwitchProps {
  date: string;
  userId: string | undefined;
  isOpen: boolean;
}

function DateSwitch({ isOpen, ...target }: DateSwitchProps): ReactElement {
  const closeDate = useCloseDate();
  const reopenDate = useReopenDate();

  function changeDate(shouldOpen: boolean): void {
    if (shouldOpen) {
      void reportOutcome(reopenDate.mutateAsync(target), `${formatDate(target.date)} is open`);
    } else {
      closeDate.mutateAsync(target).then(describeClosure).then(showSuccess, showError);
    }
  }

  return (
    <Switch
      label="Open on your website"
      isOn={reopenDate.isPending || (isOpen && !closeDate.isPending)}
      isDisabled={closeDate.isPending || reopenDate.isPending}
      onChange={changeDate}
    />
  );
}

interface DayHoursRowProps {
  date: string;
  filteredUserId: string | undefined;
}

/** Without a member filter, the owner closes the date for everyone, and a guide for themselves. */
export function DayHoursRow({ date, filteredUserId }: DayHoursRowProps): ReactElement | null {
  const ownUserId = useMembership().userId;
  const canEditAllHours = usePermission('editAllHours');
  const memberHours = useMemberHours(date, date);
  const userId = filteredUserId ?? (canEditAllHours ? undefined : ownUserId);
  if (!memberHours.some((hours) => !userId || hours.userId === userId)) return null;

  const windows = listWindowsOnDate(selectOpenWindows(memberHours, userId), date);
  const isOpen = windows.length > 0;
  return (
    <Card className="min-h-12 flex-row items-center gap-2.5 px-4">
      <Icon
        name={isOpen ? 'time-outline' : 'moon-outline'}
        color={isOpen ? 'success' : 'neutral'}
      />
      <View className="flex-1 py-1.5">
        <Text variant="action">{isOpen ? 'Open on your website' : 'Closed on your website'}</Text>
        <Text variant="caption" color="textMuted">
          {isOpen ? formatWindows(windows) : 'Quick Book still works'}
        </Text>
      </View>
      {(canEditAllHours || userId === ownUserId) && (
        <DateSwitch key={date} date={date} userId={userId} isOpen={isOpen} />
      )}
    </Card>
  );
}
