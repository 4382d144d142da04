import { type ReactElement, useState } from 'react';
import { Avatar } from '@/components/Avatar';
import { Button } from '@/components/Button';
import { ListCard } from '@/components/ListCard';
import { ListRow } from '@/components/ListRow';
import { Sheet } from '@/components/Sheet';
import { Text } from '@/components/Text';
import { useAccount } from '@/hooks/useAccount';
import { useDeleteAccount } from '@/services/accountSettingsService';
import { DeletionSheet } from './DeletionSheet';
import { DestructiveRow } from './DestructiveRow';

export function DeleteAccountRow(): ReactElement {
  const { user, memberships } = useAccount();
  const ownerMemberships = memberships.filter(({ role }) => role === 'owner');
  const deleteAccount = useDeleteAccount(user.id);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const closeSheet = (): void => setIsSheetOpen(false);

  const sheet =
    ownerMemberships.length === 0 ? (
      <DeletionSheet
        title="Delete your account?"
        consequence="Your sign-in and calendar connections are deleted, and you leave every team. Your bookings and reports stay with the business, without your name."
        successMessage="Account deleted"
        onDelete={deleteAccount.mutateAsync}
        onClose={closeSheet}
      />
    ) : (
      <Sheet title="You still own a business" onClose={closeSheet}>
        <Text color="textMuted">
          Transfer each business to someone on its team, or delete it. Then you can delete your
          account.
        </Text>
        <ListCard>
          {ownerMemberships.map(({ id, business }) => (
            <ListRow key={id} title={business.name} leading={<Avatar name={business.name} />} />
          ))}
        </ListCard>
        <Button label="Back to Settings" variant="tonal" onPress={closeSheet} />
      </Sheet>
    );

  return (
    <>
      <DestructiveRow
        title="Delete account"
        icon="person-remove-outline"
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && sheet}
    </>
  );
}
