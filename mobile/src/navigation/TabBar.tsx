import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { CountBadge } from '@/components/CountBadge';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { useUnreadCount } from '@/services/messageService';
import type { TabRoutes } from './types';

const TAB_ICONS = {
  Home: 'home',
  Calendar: 'calendar',
  Inbox: 'chatbubbles',
  Reports: 'fish',
  More: 'grid',
} as const;

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const unreadCount = useUnreadCount() ?? 0;
  return (
    <View
      role="navigation"
      className="-mx-px rounded-t-sheet border border-b-0 border-border bg-surface"
      style={{ paddingBottom: Math.max(insets.bottom, 8) }}
    >
      <View role="tablist" className="flex-row pt-2">
        {state.routes.map((route, index) => {
          const isSelected = index === state.index;
          const icon = TAB_ICONS[route.name as keyof TabRoutes];
          const badgeCount = route.name === 'Inbox' ? unreadCount : 0;
          return (
            <Touchable
              key={route.key}
              role="tab"
              aria-label={badgeCount > 0 ? `${route.name}, ${badgeCount} unread` : route.name}
              aria-selected={isSelected}
              onPress={() => navigation.navigate(route.name, route.params)}
              className="flex-1 items-center gap-0.5"
            >
              <View
                className={`size-10 items-center justify-center rounded-full ${isSelected ? 'bg-primary' : 'bg-surfaceMuted'}`}
              >
                <Icon
                  name={isSelected ? icon : `${icon}-outline`}
                  size={22}
                  color={isSelected ? 'onPrimary' : 'textMuted'}
                />
              </View>
              <CountBadge
                count={badgeCount}
                className="absolute -top-0.5 left-1/2 ml-1.5 bg-dangerFill"
              />
              <Text
                variant={isSelected ? 'tag' : 'caption'}
                color={isSelected ? 'link' : 'textMuted'}
                numberOfLines={1}
                maxFontSizeMultiplier={1.1}
              >
                {route.name}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}
