import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import type { ColorName } from '@/constants/tokens';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface ListRowProps {
  title: string;
  titleColor?: ColorName;
  subtitle?: string | null;
  leading?: ReactNode;
  trailing?: ReactNode;
  onPress?: () => unknown;
  /** The default is a chevron on every pressable row. */
  hasChevron?: boolean;
}

const ROW_CLASS_NAME = 'min-h-12 flex-row items-center gap-3 py-2.5';

export function ListRow({
  title,
  titleColor,
  subtitle,
  leading,
  trailing,
  onPress,
  hasChevron = onPress !== undefined,
}: ListRowProps): ReactElement {
  const content = (
    <>
      {leading}
      <View className="flex-1">
        <Text variant="row" color={titleColor} numberOfLines={2}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="caption" color="textMuted" numberOfLines={3}>
            {subtitle}
          </Text>
        ) : null}
      </View>
      {trailing}
      {hasChevron && <Icon name="chevron-forward" size={18} />}
    </>
  );
  return onPress ? (
    <Touchable onPress={() => onPress()} className={ROW_CLASS_NAME}>
      {content}
    </Touchable>
  ) : (
    <View className={ROW_CLASS_NAME}>{content}</View>
  );
}
