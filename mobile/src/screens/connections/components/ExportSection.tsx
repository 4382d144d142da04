import type { ReactElement } from 'react';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { QueryView } from '@/components/query/QueryView';
import { Section } from '@/components/Section';
import { Text } from '@/components/Text';
import {
  useCalendarExport,
  useCreateCalendarExport,
  useRevokeCalendarExport,
} from '@/services/calendarExportService';
import { requestConfirmation } from '@/stores/confirmationStore';
import { reportOutcome } from '@/utils/feedback';
import { ExportLink } from './ExportLink';

export function ExportSection(): ReactElement {
  const exportQuery = useCalendarExport();
  const createExport = useCreateCalendarExport();
  const revokeExport = useRevokeCalendarExport();

  async function confirmRevocation(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: 'Revoke your link?',
      message: 'Sites that use it stop seeing your bookings. You can create a new link afterward.',
      confirmLabel: 'Revoke link',
      cancelLabel: 'Keep link',
    });
    if (isConfirmed) await reportOutcome(revokeExport.mutateAsync(), 'Link revoked');
  }

  return (
    <Section
      title="Share your schedule"
      action={exportQuery.data?.url ? { label: 'Revoke', onPress: confirmRevocation } : undefined}
    >
      <QueryView query={exportQuery} subject="your link" skeletonHeights={[150]}>
        {({ url }) => (
          <Card>
            <Text color="textMuted">
              Paste your private link into other booking sites, so they close the hours you’ve
              booked or blocked here. It shows no guest details.
            </Text>
            {url ? (
              <ExportLink url={url} />
            ) : (
              <Button
                label="Create my link"
                icon="link"
                variant="tonal"
                isLoading={createExport.isPending}
                onPress={() => reportOutcome(createExport.mutateAsync(), 'Your link is ready')}
              />
            )}
          </Card>
        )}
      </QueryView>
    </Section>
  );
}
