import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon } from '../Icon';

/** Sits on the top right corner of its parent, whose accessible name mentions the conflict. */
export function ConflictBadge(): ReactElement {
  return (
    <View className="absolute -right-0.5 -top-0.5 size-[18px] items-center justify-center rounded-full bg-dangerFill">
      <Icon name="alert" size={13} color="onPrimary" />
    </View>
  );
}
