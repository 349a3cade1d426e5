import {
  DefaultTheme as NavigationDefaultTheme,
  type Theme as NavigationTheme,
} from '@react-navigation/native';
import {
  configureFonts,
  DefaultTheme,
  useTheme,
  type MD3Theme,
} from 'react-native-paper';
import {DARK_COLORS, LIGHT_COLORS, type Colors} from './colors';
import {FONT_FAMILIES} from './typography';

export interface Theme extends MD3Theme {
  roles: Colors;
  navigation: NavigationTheme;
}

function createTheme(roles: Colors, dark: boolean): Theme {
  return {
    ...DefaultTheme,
    dark,
    roles,
    fonts: configureFonts({
      config: {fontFamily: FONT_FAMILIES.medium, letterSpacing: 0},
    }),
    colors: {
      ...DefaultTheme.colors,
      primary: roles.primary,
      onPrimary: roles.onPrimary,
      background: roles.page,
      surface: roles.card,
      onSurface: roles.text,
      surfaceVariant: roles.mutedTint,
      onSurfaceVariant: roles.muted,
      inverseSurface: roles.text,
      inverseOnSurface: roles.page,
      outline: roles.fieldBorder,
      outlineVariant: roles.border,
      error: roles.danger,
      onError: roles.onPrimary,
      backdrop: roles.backdrop,
      elevation: {
        level0: 'transparent',
        level1: roles.card,
        level2: roles.card,
        level3: roles.card,
        level4: roles.card,
        level5: roles.card,
      },
    },
    navigation: {
      ...NavigationDefaultTheme,
      dark,
      colors: {
        primary: roles.primary,
        background: roles.page,
        card: roles.card,
        text: roles.text,
        border: roles.border,
        notification: roles.danger,
      },
    },
  };
}

export const THEMES = {
  light: createTheme(LIGHT_COLORS, false),
  dark: createTheme(DARK_COLORS, true),
};

export function useColors(): Colors {
  return useTheme<Theme>().roles;
}
