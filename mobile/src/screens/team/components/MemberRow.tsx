import { type ReactElement, useState } from 'react';
import { Avatar } from '@/components/Avatar';
import { Button } from '@/components/Button';
import { ListRow } from '@/components/ListRow';
import { Pill } from '@/components/Pill';
import { ROLE_LABELS } from '@/constants/roles';
import { type Member, useRevokeMember, useUpdateMember } from '@/services/memberService';
import { requestConfirmation } from '@/stores/confirmationStore';
import { reportOutcome } from '@/utils/feedback';
import { joinDetails } from '@/utils/formatText';
import { AccessSheet } from './AccessSheet';

export function MemberRow({ member }: { member: Member }): ReactElement {
  const { id, displayName, email, role, canEditWebsite } = member;
  const updateMember = useUpdateMember(id);
  const revokeMember = useRevokeMember(id);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const rowProps = { title: displayName, leading: <Avatar name={displayName} /> };

  async function requestRemoval(): Promise<void> {
    setIsSheetOpen(false);
    const isConfirmed = await requestConfirmation({
      title: `Remove ${displayName}?`,
      message:
        'They lose access right away. Their upcoming trips stay booked, and appear on Home for you to reassign.',
      confirmLabel: 'Remove from team',
      cancelLabel: 'Keep on team',
    });
    if (isConfirmed) await reportOutcome(revokeMember.mutateAsync(), `${displayName} removed`);
  }

  if (role === 'owner') {
    return (
      <ListRow
        {...rowProps}
        subtitle={ROLE_LABELS.owner}
        trailing={<Pill label="You" tone="neutral" />}
      />
    );
  }
  return (
    <>
      <ListRow
        {...rowProps}
        subtitle={joinDetails(ROLE_LABELS[role], canEditWebsite && 'Can edit the website')}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <AccessSheet
          title={displayName}
          email={email}
          access={{ role, canEditWebsite }}
          demotionWarning="Their upcoming trips as guide stay booked, and appear on Home for you to reassign."
          onSave={updateMember.mutateAsync}
          onClose={() => setIsSheetOpen(false)}
        >
          <Button label="Remove from team" variant="dangerTonal" onPress={requestRemoval} />
        </AccessSheet>
      )}
    </>
  );
}
