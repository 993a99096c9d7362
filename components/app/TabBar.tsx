import type { BottomTabBarProps } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import Animated, { useAnimatedStyle, withSpring } from 'react-native-reanimated';

import { Icon, type IconName } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { FLOATING_SHADOW } from '@/components/ui/theme';
import { useLocalization } from '@/context/LocalizationContext';
import type { MessageKey } from '@/locales/catalog';

interface Tab {
  routeName: string;
  labelKey: MessageKey;
  icon: IconName;
  selectedIcon: IconName;
}

const TABS: Tab[] = [
  { routeName: 'index', labelKey: 'common.tabs.jobs', icon: 'briefcase-outline', selectedIcon: 'briefcase' },
  { routeName: 'clients', labelKey: 'common.tabs.clients', icon: 'people-outline', selectedIcon: 'people' },
  {
    routeName: 'dashboard',
    labelKey: 'common.tabs.dashboard',
    icon: 'stats-chart-outline',
    selectedIcon: 'stats-chart',
  },
  { routeName: 'settings', labelKey: 'common.tabs.settings', icon: 'settings-outline', selectedIcon: 'settings' },
];

function TabButton({ tab, isSelected, onPress }: { tab: Tab; isSelected: boolean; onPress(): void }): ReactNode {
  const { t } = useLocalization();
  const color = isSelected ? 'primary' : 'textMuted';
  const iconStyle = useAnimatedStyle(
    () => ({ transform: [{ scale: withSpring(isSelected ? 1.1 : 1) }] }),
    [isSelected],
  );
  return (
    <Pressable
      role="tab"
      aria-selected={isSelected}
      aria-label={t(tab.labelKey)}
      onPress={onPress}
      className="min-w-12 grow items-center gap-0.5 px-0.5 pb-2 pt-2.5 active:opacity-60"
    >
      <Animated.View style={iconStyle}>
        <Icon name={isSelected ? tab.selectedIcon : tab.icon} color={color} />
      </Animated.View>
      <Text size="caption" weight="semibold" color={color} numberOfLines={1} allowFontScaling={false}>
        {t(tab.labelKey)}
      </Text>
      <View className={`h-[3px] w-[18px] rounded-full ${isSelected ? 'bg-accent' : ''}`} />
    </Pressable>
  );
}

/** The floating tab bar. It takes its own space in the layout, so it covers no content. */
export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactNode {
  const selectedRouteName = state.routes[state.index]?.name;
  return (
    <View className="px-4" style={{ paddingBottom: Math.max(insets.bottom, 12) }}>
      <View
        role="tablist"
        style={FLOATING_SHADOW}
        className="flex-row rounded-bar border border-border bg-surface px-1"
      >
        {TABS.map((tab) => (
          <TabButton
            key={tab.routeName}
            tab={tab}
            isSelected={tab.routeName === selectedRouteName}
            onPress={() => navigation.navigate(tab.routeName)}
          />
        ))}
      </View>
    </View>
  );
}
