import type { ReactElement } from 'react';
import { EmptyState } from '@/components/query/EmptyState';
import { QueryScreen } from '@/components/query/QueryScreen';
import { Screen } from '@/components/screen/Screen';
import { ScreenHeader } from '@/components/screen/ScreenHeader';
import { ScrollBody } from '@/components/screen/ScrollBody';
import { useMembership } from '@/hooks/useAccount';
import type { ScreenProps } from '@/navigation/types';
import { type Member, useMembers } from '@/services/memberService';
import { TRANSFER_TITLE, TransferForm } from './components/TransferForm';

export function TransferOwnershipScreen({
  navigation,
}: ScreenProps<'TransferOwnership'>): ReactElement {
  const { userId } = useMembership();
  const membersQuery = useMembers();

  function renderContent(members: Member[]): ReactElement {
    const candidates = members.filter((member) => member.userId !== userId);
    if (candidates.length > 0) return <TransferForm candidates={candidates} />;
    return (
      <Screen header={<ScreenHeader kind="editor" title={TRANSFER_TITLE} />}>
        <ScrollBody>
          <EmptyState
            scene="dusk"
            title="Invite the new owner first"
            message="Once they’ve joined your team, you can hand the business to them here."
            action={{ label: 'Invite someone', onPress: () => navigation.replace('NewInvite') }}
          />
        </ScrollBody>
      </Screen>
    );
  }

  return (
    <QueryScreen kind="editor" title={TRANSFER_TITLE} query={membersQuery} subject="your team">
      {renderContent}
    </QueryScreen>
  );
}
