import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { IconWell } from '@/components/IconWell';
import { ListCard } from '@/components/ListCard';
import { ListRow } from '@/components/ListRow';
import { usePermission } from '@/hooks/useAccount';
import { useSyncSummary } from '@/screens/connections/useSyncSummary';

export function SetupRows(): ReactElement {
  const navigation = useNavigation();
  const canManageTeam = usePermission('manageTeam');
  const canManagePayments = usePermission('managePayments');
  const syncSummary = useSyncSummary();
  return (
    <ListCard>
      <ListRow
        title="Calendar connections"
        subtitle={syncSummary}
        leading={<IconWell icon="sync-outline" />}
        onPress={() => navigation.navigate('CalendarConnections')}
      />
      {canManageTeam && (
        <ListRow
          title="Team"
          leading={<IconWell icon="people-outline" />}
          onPress={() => navigation.navigate('Team')}
        />
      )}
      {canManagePayments && (
        <ListRow
          title="Payments setup"
          leading={<IconWell icon="card-outline" />}
          onPress={() => navigation.navigate('PaymentsSetup')}
        />
      )}
    </ListCard>
  );
}
