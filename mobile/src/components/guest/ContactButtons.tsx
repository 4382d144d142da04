import type { ReactElement } from 'react';
import { View } from 'react-native';
import { openLink, toDialString } from '@/utils/contactLinks';
import { Button } from '../Button';
import type { IconName } from '../Icon';

interface ContactButtonsProps {
  phone: string | null;
  email: string | null;
}

function ContactButton({
  label,
  icon,
  url,
}: {
  label: string;
  icon: IconName;
  url: string;
}): ReactElement {
  return (
    <Button
      isCompact
      variant="tonal"
      label={label}
      icon={icon}
      className="grow"
      onPress={() => openLink(url)}
    />
  );
}

export function ContactButtons({ phone, email }: ContactButtonsProps): ReactElement | null {
  const dialString = toDialString(phone ?? '');
  if (!dialString && !email) return null;
  return (
    <View className="flex-row flex-wrap gap-2">
      {dialString ? (
        <ContactButton label="Call" icon="call-outline" url={`tel:${dialString}`} />
      ) : null}
      {dialString ? (
        <ContactButton label="Text" icon="chatbubble-outline" url={`sms:${dialString}`} />
      ) : null}
      {email ? (
        <ContactButton
          label="Email"
          icon="mail-outline"
          url={`mailto:${encodeURIComponent(email).replace('%40', '@')}`}
        />
      ) : null}
    </View>
  );
}
