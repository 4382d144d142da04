import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';
import type { Tone } from '@/constants/tokens';
import { Card } from '../Card';
import type { IconName } from '../Icon';
import { IconWell } from '../IconWell';
import { Text } from '../Text';

interface NoticeProps extends PropsWithChildren {
  icon: IconName;
  tone?: Tone;
  title: string;
  message: string;
}

/** Stands in for content that failed to load, or that a search or filter excludes. */
export function Notice({ icon, tone, title, message, children }: NoticeProps): ReactElement {
  return (
    <Card className="items-center gap-3 px-6 py-8">
      <IconWell icon={icon} tone={tone} />
      <View className="gap-1 self-stretch">
        <Text variant="section" className="text-center">
          {title}
        </Text>
        <Text color="textMuted" className="text-center">
          {message}
        </Text>
      </View>
      {children}
    </Card>
  );
}
