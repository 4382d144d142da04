import type { ReactElement } from 'react';
import { Avatar } from '@/components/Avatar';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { FieldRow } from '@/components/form/FieldRow';
import { ListRow } from '@/components/ListRow';
import { type Invite, useInviteAction } from '@/services/inviteService';
import { requestConfirmation } from '@/stores/confirmationStore';
import { reportOutcome } from '@/utils/feedback';

export function InviteCard({ invite }: { invite: Invite }): ReactElement {
  const { id, businessName, ownerName, role } = invite;
  const acceptInvite = useInviteAction(id, 'accept');
  const declineInvite = useInviteAction(id, 'decline');

  async function requestDecline(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: 'Decline this invite?',
      message: `You’ll need a new invite to join ${businessName}.`,
      confirmLabel: 'Decline invite',
      cancelLabel: 'Keep invite',
    });
    if (isConfirmed) await reportOutcome(declineInvite.mutateAsync(), 'Invite declined');
  }

  return (
    <Card className="px-4 pb-3.5 pt-1">
      <ListRow
        title={businessName}
        subtitle={`You’re invited as a ${role} by ${ownerName}`}
        leading={<Avatar name={businessName} />}
      />
      <FieldRow>
        <Button
          isCompact
          label="Decline"
          variant="outline"
          isLoading={declineInvite.isPending}
          isDisabled={acceptInvite.isPending}
          onPress={requestDecline}
        />
        <Button
          isCompact
          label="Accept"
          isLoading={acceptInvite.isPending}
          isDisabled={declineInvite.isPending}
          onPress={() => reportOutcome(acceptInvite.mutateAsync(), `You joined ${businessName}`)}
        />
      </FieldRow>
    </Card>
  );
}
