import { MD3LightTheme, configureFonts, type MD3Theme } from 'react-native-paper';
import { colors, fonts, tones } from '.';

export const paperTheme: MD3Theme = {
  ...MD3LightTheme,
  fonts: configureFonts({ config: { fontFamily: fonts.regular } }),
  colors: {
    ...MD3LightTheme.colors,
    primary: colors.primary,
    onPrimary: colors.onPrimary,
    primaryContainer: colors.primarySoft,
    onPrimaryContainer: colors.primary,
    secondaryContainer: colors.primarySoft,
    background: colors.page,
    surface: colors.card,
    onSurface: colors.heading,
    surfaceVariant: tones.neutral.fill,
    onSurfaceVariant: colors.body,
    outline: colors.fieldBorder,
    outlineVariant: colors.border,
    error: colors.danger,
    backdrop: colors.scrim,
    elevation: { ...MD3LightTheme.colors.elevation, level3: colors.card },
  },
};
