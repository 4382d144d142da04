import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { Tone } from '@/constants/tokens';
import { useColors } from '@/hooks/useColors';
import { useIsNarrow } from '@/hooks/useIsNarrow';
import { Icon, type IconName } from './Icon';
import { IconButton } from './IconButton';
import { type LabelledAction, LinkButton } from './LinkButton';
import { Text } from './Text';

interface BannerProps {
  tone: Tone;
  icon?: IconName;
  title: string;
  message?: string;
  action?: LabelledAction;
  onDismiss?: () => void;
}

export function Banner({
  tone,
  icon = 'alert-circle',
  title,
  message,
  action,
  onDismiss,
}: BannerProps): ReactElement {
  const colors = useColors();
  // On a narrow screen the text needs the icon's width beside an action.
  const hasIcon = !useIsNarrow() || !action;
  return (
    <View
      role={tone === 'danger' ? 'alert' : 'status'}
      className={`min-h-12 flex-row items-center rounded-control pl-3.5 ${onDismiss ? '' : 'pr-3.5'}`}
      style={{ backgroundColor: colors[`${tone}Tint`] }}
    >
      {hasIcon && <Icon name={icon} color={tone} size={22} />}
      <View className={`flex-1 py-2.5 ${hasIcon ? 'pl-2.5' : ''}`}>
        <Text variant="action" color={tone}>
          {title}
        </Text>
        {message ? (
          <Text variant="caption" color={tone}>
            {message}
          </Text>
        ) : null}
      </View>
      {action && <LinkButton {...action} color={tone} className="ml-2.5" />}
      {onDismiss && (
        <IconButton isPlain icon="close" label="Dismiss" color={tone} onPress={onDismiss} />
      )}
    </View>
  );
}
