import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Card } from '@/components/Card';
import { IconWell } from '@/components/IconWell';
import { ListRow } from '@/components/ListRow';
import { QueuedWriteActions } from '@/components/offline/QueuedWriteActions';
import { describeErrorCode } from '@/services/describeError';
import type { QueuedWrite } from '@/stores/writeQueueStore';

export function QueuedBookingCard({ write }: { write: QueuedWrite }): ReactElement {
  const navigation = useNavigation();
  return (
    <Card className="px-4 pb-3.5 pt-1">
      {write.errorCode ? (
        <ListRow
          title="This trip isn’t booked"
          subtitle={describeErrorCode(write.errorCode)}
          leading={<IconWell icon="alert-circle" tone="danger" />}
        />
      ) : (
        <ListRow
          title="Saved on this phone"
          subtitle="We’ll send it and check the time once you have a signal."
          leading={<IconWell icon="cloud-upload-outline" tone="warning" />}
        />
      )}
      <QueuedWriteActions write={write} onDiscard={() => navigation.goBack()} />
    </Card>
  );
}
