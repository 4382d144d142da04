import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Avatar } from '@/components/Avatar';
import { Card } from '@/components/Card';
import { ContactButtons } from '@/components/guest/ContactButtons';
import { IconWell } from '@/components/IconWell';
import { ListCard } from '@/components/ListCard';
import { ListRow } from '@/components/ListRow';
import { NotesCard } from '@/components/NotesCard';
import { Text } from '@/components/Text';
import type { Guest } from '@/types/models';

interface GuestProfileProps {
  guest: Guest;
  onEdit: (() => void) | undefined;
}

export function GuestProfile({ guest, onEdit }: GuestProfileProps): ReactElement {
  const contactText = [guest.phone, guest.email].filter(Boolean).join('\n');
  return (
    <>
      <Card>
        <View className="flex-row items-center gap-3">
          <Avatar isLarge name={guest.name} />
          <View className="flex-1">
            <Text variant="heading">{guest.name}</Text>
            <Text selectable color="textMuted">
              {contactText || 'No phone or email'}
            </Text>
          </View>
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
