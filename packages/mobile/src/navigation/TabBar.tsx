// The bottom tab bar. Unlike the library's default, its height grows with the text size.

import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import Car from 'lucide-react-native/icons/car';
import Hand from 'lucide-react-native/icons/hand';
import Route from 'lucide-react-native/icons/route';
import Settings from 'lucide-react-native/icons/settings';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { CountBadge, Icon, Text, Touchable } from '../components';
import { api, type BadgeTab } from '../services/api';
import { createThemedStyles, spacing } from '../theme';
import type { TabParamList } from './types';

const TABS = {
  Trips: { icon: Route, labelKey: 'tabs.trips' },
  Requests: { icon: Hand, labelKey: 'tabs.requests' },
  Rides: { icon: Car, labelKey: 'tabs.rides' },
  Settings: { icon: Settings, labelKey: 'tabs.settings' },
} as const;

function useBadgeCounts(): Partial<Record<keyof TabParamList, number>> {
  const { data: badges } = api.useGetBadgesQuery();
  if (badges === undefined) return {};
  const countUnreadChats = (tab: BadgeTab): number =>
    badges.unreadChats.filter(chat => chat.tab === tab).length;
  return {
    Requests: badges.pendingRequestCount + countUnreadChats('requests'),
    Rides: countUnreadChats('rides'),
  };
}

export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const badgeCounts = useBadgeCounts();

  return (
    <View
      role="tablist"
      style={[styles.bar, { paddingBottom: Math.max(insets.bottom, spacing.xs) }]}
    >
      {state.routes.map((route, index) => {
        const name = route.name as keyof TabParamList;
        const label = t(TABS[name].labelKey);
        const count = badgeCounts[name] ?? 0;
        const isSelected = index === state.index;
        const color = isSelected ? 'primary' : 'textMuted';
        const selectTab = (): void => {
          navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
          if (!isSelected) navigation.navigate(route.name, route.params);
        };

        return (
          <Touchable
            key={route.key}
            role="tab"
            aria-selected={isSelected}
            aria-label={count > 0 ? t('tabs.badge', { label, count }) : label}
            accessibilityShowsLargeContentViewer
            accessibilityLargeContentTitle={label}
            onPress={selectTab}
            style={styles.tab}
          >
            <View>
              <Icon
                icon={TABS[name].icon}
                size={24}
                color={color}
                strokeWidth={isSelected ? 2.3 : 1.7}
              />
              <View style={styles.badge}>
                <CountBadge count={count} />
              </View>
            </View>
            <Text
              variant="label"
              color={color}
              numberOfLines={1}
              maxFontSizeMultiplier={1.25}
              style={styles.label}
            >
              {label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  bar: {
    flexDirection: 'row',
    borderTopWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.background,
  },
  tab: { flex: 1, alignItems: 'center', gap: 3, paddingTop: spacing.s },
  label: { fontSize: 11 },
  badge: { position: 'absolute', top: -5, left: 18, width: 40, alignItems: 'flex-start' },
}));
