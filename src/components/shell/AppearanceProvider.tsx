import {useLayoutEffect, type ReactNode} from 'react';
import {StatusBar, useColorScheme} from 'react-native';
import {I18nextProvider} from 'react-i18next';
import {PaperProvider} from 'react-native-paper';
import {useDevice} from '../../context/device';
import {useStoreSelector} from '../../hooks/useStore';
import {applyLanguage, i18n} from '../../i18n';
import {THEMES} from '../../theme/themes';

/** Applies the stored language and theme. Both default to the phone's. */
export function AppearanceProvider({
  children,
}: {
  children: ReactNode;
}): ReactNode {
  const device = useDevice();
  const preferences = useStoreSelector(state => state.preferences);
  const systemTheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const theme =
    THEMES[preferences.theme === 'system' ? systemTheme : preferences.theme];
  const language =
    preferences.language === 'system'
      ? device.getLanguage()
      : preferences.language;

  useLayoutEffect(() => applyLanguage(language), [language]);
  useLayoutEffect(() => {
    device.setColorScheme(preferences.theme);
  }, [device, preferences.theme]);

  return (
    <I18nextProvider i18n={i18n}>
      <PaperProvider theme={theme}>
        <StatusBar barStyle={theme.dark ? 'light-content' : 'dark-content'} />
        {children}
      </PaperProvider>
    </I18nextProvider>
  );
}
