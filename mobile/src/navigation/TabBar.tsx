import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { CountBadge } from '../components/ui/CountBadge';
import { Icon } from '../components/ui/Icon';
import { Text } from '../components/ui/Text';
import { Touchable } from '../components/ui/Touchable';
import { useUnreadCount } from '../hooks/notifications';
import { radii, spacing } from '../styles/layout';
import { createThemedStyles } from '../styles/theme';

const tabIcons = {
  Home: 'home',
  Appeals: 'megaphone',
  VoiceNotes: 'mic',
  Notifications: 'notifications',
  Settings: 'settings',
} as const;

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const unreadCount = useUnreadCount();

  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: Math.max(insets.bottom, spacing.xs) }]}>
      {state.routes.map((route, index) => {
        const name = route.name as keyof typeof tabIcons;
        const label = t(`tabs.${name}`);
        const isSelected = index === state.index;
        const color = isSelected ? 'primary' : 'textSecondary';
        const count = name === 'Notifications' ? unreadCount : 0;
        return (
          <Touchable
            key={route.key}
            role="tab"
            aria-selected={isSelected}
            aria-label={count > 0 ? t('tabs.withUnread', { label, count }) : label}
            onPress={() => navigation.navigate(name)}
            style={styles.tab}
          >
            <View style={[styles.indicator, isSelected && styles.selectedIndicator]}>
              <Icon name={isSelected ? tabIcons[name] : `${tabIcons[name]}-outline`} size={22} color={color} />
              <CountBadge count={count} />
            </View>
            <Text variant="tabLabel" color={color} numberOfLines={1} maxFontSizeMultiplier={1}>
              {label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bar: {
    flexDirection: 'row',
    paddingHorizontal: spacing.xs,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
    backgroundColor: colors.surface,
  },
  tab: { flexGrow: 1, alignItems: 'center', gap: 2, paddingTop: spacing.sm },
  indicator: {
    width: 52,
    height: 30,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
    backgroundColor: colors.surface,
  },
  selectedIndicator: { backgroundColor: colors.primaryContainer },
}));
