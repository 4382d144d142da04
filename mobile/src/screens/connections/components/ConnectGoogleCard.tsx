import type { ReactElement } from 'react';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Text } from '@/components/Text';
import { useConnectGoogle } from '@/services/googleCalendarService';
import { showError, showSuccess } from '@/utils/feedback';

function showConnectResult(isConnected: boolean): void {
  if (isConnected) showSuccess('Google Calendar connected');
}

export function ConnectGoogleCard({ needsReconnect }: { needsReconnect: boolean }): ReactElement {
  const connectGoogle = useConnectGoogle();
  return (
    <Card>
      {needsReconnect ? (
        <Banner
          tone="warning"
          icon="warning"
          title="Google signed Skiffbook out"
          message="New events won’t block bookings until you reconnect."
        />
      ) : (
        <Text color="textMuted">We use only the times of your events, and never change them.</Text>
      )}
      <Button
        label={needsReconnect ? 'Reconnect Google' : 'Connect Google'}
        icon="logo-google"
        isLoading={connectGoogle.isPending}
        onPress={() => connectGoogle.mutateAsync().then(showConnectResult, showError)}
      />
    </Card>
  );
}
