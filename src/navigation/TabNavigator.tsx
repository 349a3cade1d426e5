import type {ReactNode} from 'react';
import {
  createBottomTabNavigator,
  type BottomTabBarProps,
  type BottomTabHeaderProps,
} from '@react-navigation/bottom-tabs';
import {useTranslation} from 'react-i18next';
import {ApplicationsScreen} from '../screens/applications/ApplicationsScreen';
import {HomeScreen} from '../screens/home/HomeScreen';
import {ProfileScreen} from '../screens/profile/ProfileScreen';
import {RemindersScreen} from '../screens/reminders/RemindersScreen';
import type {TabParams} from '../types/navigation';
import {ScreenHeader} from './ScreenHeader';
import {TabBar} from './TabBar';

const Tab = createBottomTabNavigator<TabParams>();

function renderTabBar(props: BottomTabBarProps): ReactNode {
  return <TabBar {...props} />;
}

function renderHeader({options}: BottomTabHeaderProps): ReactNode {
  return <ScreenHeader title={options.title} />;
}

export function TabNavigator(): ReactNode {
  const {t} = useTranslation();
  return (
    <Tab.Navigator
      tabBar={renderTabBar}
      screenOptions={({route}) => ({
        header: renderHeader,
        title: t(`tabs.${route.name}`),
      })}>
      <Tab.Screen
        name="Home"
        component={HomeScreen}
        options={{headerShown: false}}
      />
      <Tab.Screen name="Applications" component={ApplicationsScreen} />
      <Tab.Screen name="Reminders" component={RemindersScreen} />
      <Tab.Screen name="Profile" component={ProfileScreen} />
    </Tab.Navigator>
  );
}
