import type {ComponentType, ReactNode} from 'react';
import {Platform, StyleSheet, View} from 'react-native';
import {NavigationContainer} from '@react-navigation/native';
import {
  createStackNavigator,
  type StackHeaderProps,
} from '@react-navigation/stack';
import {useTranslation} from 'react-i18next';
import {useTheme} from 'react-native-paper';
import {useReducedMotion} from 'react-native-reanimated';
import {Logo} from '../components';
import {useStoreSelector} from '../hooks/useStore';
import type {RootState} from '../store/rootReducer';
import type {Theme} from '../theme/themes';
import type {StackParams} from '../types/navigation';
import {NavigatorFrame} from './NavigatorFrame';
import {ScreenHeader} from './ScreenHeader';
import {SCREENS_BY_PHASE, type SessionPhase} from './stackScreens';

const Stack = createStackNavigator<StackParams>();

function selectSessionPhase({runtime, session}: RootState): SessionPhase {
  if (!runtime.token) {
    return 'signedOut';
  }
  return session.user?.hasFacePhoto ? 'signedIn' : 'registering';
}

function renderHeader({
  options,
  back,
  navigation,
}: StackHeaderProps): ReactNode {
  return (
    <ScreenHeader title={options.title} onBack={back && navigation.goBack} />
  );
}

export function RootNavigator(): ReactNode {
  const {t} = useTranslation();
  const theme = useTheme<Theme>();
  const isMotionReduced = useReducedMotion();
  const isRestored = useStoreSelector(state => state.runtime.isRestored);
  const phase = useStoreSelector(selectSessionPhase);

  if (!isRestored) {
    return (
      <View style={[styles.splash, {backgroundColor: theme.roles.page}]}>
        <Logo size={96} />
      </View>
    );
  }

  return (
    <NavigatorFrame>
      {/* The key discards every screen and its state when the phase changes. */}
      <NavigationContainer
        key={phase}
        theme={theme.navigation}
        documentTitle={{enabled: false}}>
        <Stack.Navigator
          detachInactiveScreens={Platform.OS !== 'web'}
          screenOptions={{
            header: renderHeader,
            headerMode: 'screen',
            cardStyle: styles.fill,
            animation: isMotionReduced ? 'none' : undefined,
          }}>
          {Object.entries(SCREENS_BY_PHASE[phase]).map(
            ([name, {component, title}]) => (
              <Stack.Screen
                key={name}
                name={name as keyof StackParams}
                component={component as ComponentType}
                options={{
                  title: title && t(title),
                  headerShown: Boolean(title),
                }}
              />
            ),
          )}
        </Stack.Navigator>
      </NavigationContainer>
    </NavigatorFrame>
  );
}

const styles = StyleSheet.create({
  fill: {flex: 1},
  splash: {flex: 1, alignItems: 'center', justifyContent: 'center'},
});
