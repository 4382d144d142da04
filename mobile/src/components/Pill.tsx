import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { Tone } from '@/constants/tokens';
import { useColors } from '@/hooks/useColors';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

export interface PillProps {
  label: string;
  tone: Tone;
  icon?: IconName;
}

export function Pill({ label, tone, icon }: PillProps): ReactElement {
  const colors = useColors();
  return (
    <View
      className="flex-row items-center gap-1 rounded-full px-2.5 py-[3px]"
      style={{ backgroundColor: colors[`${tone}Tint`] }}
    >
      {icon && <Icon name={icon} size={13} color={tone} />}
      <Text variant="tag" color={tone} numberOfLines={1}>
        {label}
      </Text>
    </View>
  );
}
