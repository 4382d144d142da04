import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Avatar } from '@/components/Avatar';
import { Button } from '@/components/Button';
import { RadioCard } from '@/components/RadioCard';
import { RadioRow } from '@/components/RadioRow';
import { Sheet } from '@/components/Sheet';
import { ROLE_LABELS } from '@/constants/roles';
import { useAccount } from '@/hooks/useAccount';
import { isOffline } from '@/stores/connectivityStore';
import { selectBusiness } from '@/stores/sessionStore';
import type { Business } from '@/types/models';
import { showSuccess, showToast } from '@/utils/feedback';

/** A switch drops the offline data of the current business, so it needs a connection. */
function switchBusiness({ id, name }: Business): void {
  if (isOffline()) return showToast('error', 'You need a signal to switch businesses.');
  selectBusiness(id);
  showSuccess(`Switched to ${name}`);
}

export function BusinessSheet({ onClose }: { onClose: () => void }): ReactElement {
  const navigation = useNavigation();
  const { memberships, membership } = useAccount();
  return (
    <Sheet title="Your businesses" onClose={onClose}>
      <RadioCard label="Business">
        {memberships.map(({ id, business, role }) => (
          <RadioRow
            key={id}
            title={business.name}
            subtitle={ROLE_LABELS[role]}
            leading={<Avatar name={business.name} />}
            isSelected={id === membership?.id}
            onSelect={() => {
              onClose();
              if (id !== membership?.id) switchBusiness(business);
            }}
          />
        ))}
      </RadioCard>
      <Button
        label="Create a business"
        icon="add"
        variant="tonal"
        onPress={() => {
          onClose();
          navigation.navigate('CreateBusiness');
        }}
      />
    </Sheet>
  );
}
