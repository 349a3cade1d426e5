import {Platform} from 'react-native';

// Each weight is its own family, because Android selects a font by file name.
export const FONT_FAMILIES = {
  medium: 'PlusJakartaSans-Medium',
  bold: 'PlusJakartaSans-Bold',
  extraBold: 'PlusJakartaSans-ExtraBold',
};

// iOS picks the installed face nearest to the weight, which for 600 is Medium.
// From 700, Android looks for a `_bold` file of the family and loses the typeface.
const IS_ANDROID = Platform.OS === 'android';
const MEDIUM = {fontFamily: FONT_FAMILIES.medium, fontWeight: '400'} as const;
const BOLD = {
  fontFamily: FONT_FAMILIES.bold,
  fontWeight: IS_ANDROID ? '600' : '700',
} as const;
const EXTRA_BOLD = {
  fontFamily: FONT_FAMILIES.extraBold,
  fontWeight: IS_ANDROID ? '600' : '800',
} as const;

export const TEXT_VARIANTS = {
  headline: {...EXTRA_BOLD, fontSize: 26, lineHeight: 34},
  sheetTitle: {...BOLD, fontSize: 20, lineHeight: 28},
  header: {...BOLD, fontSize: 18, lineHeight: 26},
  title: {...BOLD, fontSize: 16, lineHeight: 23},
  label: {...BOLD, fontSize: 14, lineHeight: 20},
  body: {...MEDIUM, fontSize: 15, lineHeight: 22},
  caption: {...MEDIUM, fontSize: 13, lineHeight: 19},
  chip: {...BOLD, fontSize: 12, lineHeight: 17},
};

export type TextVariant = keyof typeof TEXT_VARIANTS;
