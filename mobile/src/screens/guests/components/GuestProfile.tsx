import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Avatar } from '@/components/Avatar';
import { Card } from '@/components/Card';
import { ContactButtons } from '@/components/guest/ContactButtons';
import { Icon, type IconName } from '@/components/Icon';
import { IconWell } from '@/components/IconWell';
import { ListCard } from '@/components/ListCard';
import { ListRow } from '@/components/ListRow';
import { NotesCard } from '@/components/NotesCard';
import { Text } from '@/components/Text';
import { useIsNarrow } from '@/hooks/useIsNarrow';
import type { Guest } from '@/types/models';
import { formatCount } from '@/utils/formatText';

function ContactLine({ icon, text }: { icon: IconName; text: string }): ReactElement {
  return (
    <View className="flex-row items-center gap-2">
      <Icon name={icon} size={16} />
      <Text selectable color="textMuted" className="min-w-0 flex-1">
        {text}
      </Text>
    </View>
  );
}

interface GuestProfileProps {
  guest: Guest;
  onEdit: (() => void) | undefined;
}

export function GuestProfile({ guest, onEdit }: GuestProfileProps): ReactElement {
  const isNarrow = useIsNarrow();
  return (
    <>
      <Card>
        <View className="flex-row items-center gap-3">
          <Avatar isLarge name={guest.name} />
          <View className="flex-1">
            <Text variant={isNarrow ? 'section' : 'heading'}>{guest.name}</Text>
            <Text color="textMuted">{formatCount(guest.bookingCount, 'trip')}</Text>
          </View>
        </View>
        <View className="gap-1">
          <ContactLine icon="call-outline" text={guest.phone ?? 'No phone'} />
          <ContactLine icon="mail-outline" text={guest.email ?? 'No email'} />
        </View>
        <ContactButtons phone={guest.phone} email={guest.email} />
      </Card>
      {guest.notes ? <NotesCard notes={guest.notes} /> : null}
      {!guest.notes && onEdit && (
        <ListCard>
          <ListRow
            title="Add a note"
            subtitle="Gear, skill level, what they like to catch"
            leading={<IconWell icon="document-text-outline" tone="warning" />}
            onPress={onEdit}
          />
        </ListCard>
      )}
    </>
  );
}
