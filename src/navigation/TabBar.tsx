import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import type {BottomTabBarProps} from '@react-navigation/bottom-tabs';
import {useTranslation} from 'react-i18next';
import {AppText, CountBadge, Icon, Touchable} from '../components';
import {useSavedHome} from '../hooks/useStore';
import {SPACE} from '../theme/metrics';
import {useColors} from '../theme/themes';
import type {TabParams} from '../types/navigation';

const TAB_ICONS = {
  Home: 'home',
  Applications: 'file-document',
  Reminders: 'bell',
  Profile: 'account',
} as const;

export function TabBar({
  state,
  navigation,
  insets,
}: BottomTabBarProps): ReactNode {
  const {t} = useTranslation();
  const colors = useColors();
  const unreadCount = useSavedHome()?.unreadCount ?? 0;

  return (
    <View
      role="tablist"
      style={[
        styles.bar,
        {
          paddingBottom: insets.bottom,
          backgroundColor: colors.card,
          borderColor: colors.border,
        },
      ]}>
      {state.routes.map((route, index) => {
        const name = route.name as keyof TabParams;
        const isActive = index === state.index;
        const color = isActive ? 'primary' : 'muted';
        const count = name === 'Reminders' ? unreadCount : 0;
        return (
          <Touchable
            key={route.key}
            role="tab"
            aria-selected={isActive}
            aria-label={
              count > 0 ? t('home.reminders', {count}) : t(`tabs.${name}`)
            }
            onPress={() => navigation.navigate(name)}
            style={styles.tab}>
            <View
              style={[
                styles.indicator,
                isActive && {backgroundColor: colors.primary},
              ]}
            />
            <CountBadge count={count}>
              <Icon
                name={isActive ? TAB_ICONS[name] : `${TAB_ICONS[name]}-outline`}
                color={color}
                size={24}
              />
            </CountBadge>
            <AppText variant="chip" color={color} allowFontScaling={false}>
              {t(`tabs.${name}`)}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {flexDirection: 'row', borderTopWidth: 1},
  tab: {flex: 1, alignItems: 'center', gap: 2, paddingBottom: SPACE.sm},
  indicator: {
    width: 28,
    height: 3,
    marginBottom: SPACE.xs,
    borderBottomLeftRadius: 3,
    borderBottomRightRadius: 3,
  },
});
