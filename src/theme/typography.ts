import { Jost_600SemiBold } from '@expo-google-fonts/jost/600SemiBold';
import { PlusJakartaSans_400Regular } from '@expo-google-fonts/plus-jakarta-sans/400Regular';
import { PlusJakartaSans_500Medium } from '@expo-google-fonts/plus-jakarta-sans/500Medium';
import { PlusJakartaSans_700Bold } from '@expo-google-fonts/plus-jakarta-sans/700Bold';
import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import type { TextStyle } from 'react-native';

export const fontFamilies = {
  title: 'Jost-SemiBold',
  regular: 'PlusJakartaSans-Regular',
  medium: 'PlusJakartaSans-Medium',
  bold: 'PlusJakartaSans-Bold',
};

export const fontAssets = {
  [fontFamilies.title]: Jost_600SemiBold,
  [fontFamilies.regular]: PlusJakartaSans_400Regular,
  [fontFamilies.medium]: PlusJakartaSans_500Medium,
  [fontFamilies.bold]: PlusJakartaSans_700Bold,
  ...MaterialCommunityIcons.font,
};

export const typography = {
  hero: { fontFamily: fontFamilies.title, fontSize: 48, lineHeight: 56 },
  pageTitle: { fontFamily: fontFamilies.title, fontSize: 28, lineHeight: 34 },
  sheetTitle: { fontFamily: fontFamilies.title, fontSize: 22, lineHeight: 28 },
  cardTitle: { fontFamily: fontFamilies.title, fontSize: 18, lineHeight: 24 },
  body: { fontFamily: fontFamilies.regular, fontSize: 15, lineHeight: 22 },
  bodyStrong: { fontFamily: fontFamilies.bold, fontSize: 15, lineHeight: 22 },
  metadata: { fontFamily: fontFamilies.medium, fontSize: 13, lineHeight: 18 },
  metadataStrong: { fontFamily: fontFamilies.bold, fontSize: 13, lineHeight: 18 },
  caption: { fontFamily: fontFamilies.bold, fontSize: 11, lineHeight: 15 },
  sectionLabel: {
    fontFamily: fontFamilies.bold,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 0.6,
    textTransform: 'uppercase',
  },
} satisfies Record<string, TextStyle>;
