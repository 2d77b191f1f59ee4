import { BlurView } from 'expo-blur';
import type { BottomTabBarProps } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { applyOpacity } from '@/constants/colors';
import { SHADOWS, TAB_BAR_HEIGHT } from '@/constants/layout';
import { useAppearance, useColors } from '@/context/appearance';
import { useIsCompact } from '@/hooks/useIsCompact';

export const TABS = [
  { routeName: 'index', labelKey: 'tabs.today', icon: 'today' },
  { routeName: 'nutrition', labelKey: 'tabs.nutrition', icon: 'restaurant' },
  { routeName: 'health', labelKey: 'tabs.health', icon: 'heart' },
  { routeName: 'finance', labelKey: 'tabs.finance', icon: 'wallet' },
  { routeName: 'goals', labelKey: 'tabs.goals', icon: 'flag' },
] as const;

/** Blurred on iOS; nearly opaque elsewhere, where a blur is costly. */
function FrostedBackground(): ReactElement {
  const { colorScheme } = useAppearance();
  const isBlurred = Platform.OS === 'ios';
  const backgroundColor = applyOpacity(useColors().surface, isBlurred ? 0.72 : 0.98);
  return (
    <View className="absolute inset-0 overflow-hidden rounded-full">
      {isBlurred && <BlurView intensity={60} tint={colorScheme} style={StyleSheet.absoluteFill} />}
      <View className="flex-1" style={{ backgroundColor }} />
    </View>
  );
}

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const { t } = useTranslation();
  const isCompact = useIsCompact();

  function selectTab(routeName: string): void {
    const target = state.routes.find((route) => route.name === routeName)?.key;
    navigation.emit({ type: 'tabPress', target, canPreventDefault: true });
    navigation.navigate(routeName);
  }

  return (
    <View
      role="tablist"
      className={`absolute flex-row rounded-full border border-border p-1 ${isCompact ? 'inset-x-2' : 'inset-x-4'}`}
      style={[SHADOWS.floating, { height: TAB_BAR_HEIGHT, bottom: Math.max(insets.bottom, 12) }]}
    >
      <FrostedBackground />
      {TABS.map(({ routeName, labelKey, icon }) => {
        const isSelected = state.routes[state.index]?.name === routeName;
        const color = isSelected ? 'accent' : 'muted';
        return (
          <Touchable
            key={routeName}
            role="tab"
            aria-selected={isSelected}
            accessibilityLabel={t(labelKey)}
            onPress={() => selectTab(routeName)}
            className={`flex-auto items-center justify-center rounded-full ${isSelected ? 'bg-accentTint' : 'bg-transparent'}`}
          >
            <Icon name={isSelected ? icon : `${icon}-outline`} size={22} color={color} />
            <Text
              variant="footnote"
              weight="semibold"
              color={color}
              allowFontScaling={false}
              className="min-w-11 text-center"
              style={isCompact && { fontSize: 10 }}
            >
              {t(labelKey)}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}
