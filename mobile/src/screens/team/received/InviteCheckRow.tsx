import type { ReactElement } from 'react';
import { View } from 'react-native';
import { LinkButton } from '@/components/LinkButton';
import { Text } from '@/components/Text';
import { useAccountQuery } from '@/services/accountService';
import { showError, showToast } from '@/utils/feedback';

/** For a user who signed up before being invited. A pending invite replaces their screen. */
export function InviteCheckRow(): ReactElement {
  const { refetch } = useAccountQuery();

  async function checkForInvite(): Promise<void> {
    const { data: account, error } = await refetch();
    if (error) showError(error);
    else if (account && !account.hasPendingInvite) {
      showToast('info', `No invite yet. Ask the owner to invite ${account.user.email}.`);
    }
  }

  return (
    <View className="-mb-2.5 -mt-5 flex-row flex-wrap items-center gap-x-1.5">
      <Text color="textMuted">Joining a team?</Text>
      <LinkButton label="Check for an invite" onPress={checkForInvite} />
    </View>
  );
}
