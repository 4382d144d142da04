import type { ReactElement } from 'react';
import { ListCard } from '@/components/ListCard';
import { QueryView } from '@/components/query/QueryView';
import { Section } from '@/components/Section';
import type { CalendarSource } from '@/services/calendarSourceService';
import { useDisconnectGoogle, useGoogleConnection } from '@/services/googleCalendarService';
import { requestConfirmation } from '@/stores/confirmationStore';
import { reportOutcome } from '@/utils/feedback';
import { ConnectGoogleCard } from './ConnectGoogleCard';
import { SourceRow } from './SourceRow';

export function GoogleSection({ sources }: { sources: CalendarSource[] }): ReactElement | null {
  const connectionQuery = useGoogleConnection();
  const disconnectGoogle = useDisconnectGoogle();
  if (connectionQuery.data?.status === 'unavailable') return null;
  const email = connectionQuery.data?.email;

  async function confirmDisconnect(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: 'Disconnect Google?',
      message: `Skiffbook gives up its access to ${email}, and guests can book over those events.`,
      confirmLabel: 'Disconnect',
      cancelLabel: 'Stay connected',
    });
    if (isConfirmed) await reportOutcome(disconnectGoogle.mutateAsync(), 'Google disconnected');
  }

  return (
    <Section
      title="Google Calendar"
      action={email ? { label: 'Disconnect', onPress: confirmDisconnect } : undefined}
    >
      <QueryView query={connectionQuery} subject="your Google account" skeletonHeights={[140]}>
        {({ status }) => {
          const needsReconnect = status === 'needs_reconnect';
          return (
            <>
              {status !== 'connected' && <ConnectGoogleCard needsReconnect={needsReconnect} />}
              <ListCard>
                {sources.map((source) => (
                  <SourceRow key={source.id} source={source} isErrorHidden={needsReconnect} />
                ))}
              </ListCard>
            </>
          );
        }}
      </QueryView>
    </Section>
  );
}
