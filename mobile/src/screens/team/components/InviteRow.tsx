import { type ReactElement, useState } from 'react';
import { Button } from '@/components/Button';
import { FieldRow } from '@/components/form/FieldRow';
import { IconWell } from '@/components/IconWell';
import { ListRow } from '@/components/ListRow';
import { ROLE_LABELS } from '@/constants/roles';
import { useBusiness } from '@/hooks/useAccount';
import { type Invite, useInviteAction, useUpdateInvite } from '@/services/inviteService';
import { requestConfirmation } from '@/stores/confirmationStore';
import { reportOutcome } from '@/utils/feedback';
import { joinDetails } from '@/utils/formatText';
import { formatShortDate } from '@/utils/formatTime';
import { convertToLocalTime } from '@/utils/localTime';
import { AccessSheet } from './AccessSheet';

function describeStatus({ status, expiresAt }: Invite, timeZone: string): string {
  if (status === 'declined') return 'Declined';
  const expiryDate = formatShortDate(convertToLocalTime(expiresAt, timeZone));
  return `${status === 'expired' ? 'Expired' : 'Expires'} ${expiryDate}`;
}

export function InviteRow({ invite }: { invite: Invite }): ReactElement {
  const { timeZone } = useBusiness();
  const updateInvite = useUpdateInvite(invite.id);
  const resendInvite = useInviteAction(invite.id, 'resend');
  const revokeInvite = useInviteAction(invite.id, 'revoke');
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  async function sendInviteAgain(): Promise<void> {
    setIsSheetOpen(false);
    await reportOutcome(resendInvite.mutateAsync(), 'Invite sent again');
  }

  async function requestRevocation(): Promise<void> {
    setIsSheetOpen(false);
    const isConfirmed = await requestConfirmation({
      title: 'Revoke this invite?',
      message: `${invite.email} won’t be able to join unless you invite them again.`,
      confirmLabel: 'Revoke invite',
      cancelLabel: 'Keep invite',
    });
    if (isConfirmed) await reportOutcome(revokeInvite.mutateAsync(), 'Invite revoked');
  }

  return (
    <>
      <ListRow
        title={invite.email}
        subtitle={joinDetails(ROLE_LABELS[invite.role], describeStatus(invite, timeZone))}
        leading={
          invite.status === 'pending' ? (
            <IconWell icon="mail-outline" tone="warning" />
          ) : (
            <IconWell icon="close-circle-outline" tone="danger" />
          )
        }
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <AccessSheet
          title="Invite"
          email={invite.email}
          access={invite}
          onSave={updateInvite.mutateAsync}
          onClose={() => setIsSheetOpen(false)}
        >
          <FieldRow>
            <Button label="Revoke" variant="dangerTonal" onPress={requestRevocation} />
            <Button label="Resend" variant="tonal" onPress={sendInviteAgain} />
          </FieldRow>
        </AccessSheet>
      )}
    </>
  );
}
