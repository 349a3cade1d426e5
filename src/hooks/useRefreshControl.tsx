import {useEffect, useState, type ReactElement} from 'react';
import {RefreshControl, type RefreshControlProps} from 'react-native';
import {useNavigation} from '@react-navigation/native';
import {useColors} from '../theme/themes';

/** Refreshes on a pull, and whenever the user comes back to the screen. */
export function useRefreshControl(
  refresh: () => Promise<unknown>,
): ReactElement<RefreshControlProps> {
  const colors = useColors();
  const navigation = useNavigation();
  const [isRefreshing, setIsRefreshing] = useState(false);
  const [hasBlurred, setHasBlurred] = useState(false);

  useEffect(
    () => navigation.addListener('blur', () => setHasBlurred(true)),
    [navigation],
  );
  useEffect(
    () =>
      hasBlurred ? navigation.addListener('focus', () => refresh()) : undefined,
    [navigation, hasBlurred, refresh],
  );

  async function handlePull(): Promise<void> {
    setIsRefreshing(true);
    await refresh();
    setIsRefreshing(false);
  }

  return (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={handlePull}
      tintColor={colors.primary}
      colors={[colors.primary]}
      progressBackgroundColor={colors.card}
    />
  );
}
