import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { Tone } from '@/constants/tokens';
import { useColors } from '@/hooks/useColors';
import { Icon, type IconName } from './Icon';

interface IconWellProps {
  icon: IconName;
  tone?: Tone;
}

export function IconWell({ icon, tone = 'neutral' }: IconWellProps): ReactElement {
  const colors = useColors();
  return (
    <View
      className="size-10 items-center justify-center rounded-control"
      style={{ backgroundColor: colors[`${tone}Tint`] }}
    >
      <Icon name={icon} color={tone} />
    </View>
  );
}
