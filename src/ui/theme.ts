import { StyleSheet } from 'react-native';
import {
  configureFonts,
  MD3DarkTheme,
  MD3LightTheme,
  type MD3Theme,
  useTheme,
} from 'react-native-paper';

export const spacing = { xs: 4, sm: 8, md: 16, lg: 24, xl: 32 } as const;
export const radius = { sm: 8, md: 12, lg: 20, full: 999 } as const;
export const MIN_TOUCH_TARGET = 44;
/** The height that a floating button covers at the bottom of a screen, margins included. */
export const FLOATING_BUTTON_CLEARANCE = 88;

/** Embedded in the native build, so no screen waits for it. */
export const DISPLAY_FONT_FAMILY = 'RoundedMplus1c-Bold';

/** Artwork colours, the same in both themes. They are too light for text. */
export const brandColors = {
  coral: '#F2664F',
  gold: '#F5BD3B',
  teal: '#5DB7A8',
  cream: '#FFF8EE',
  ink: '#2E2420',
} as const;

const lightPalette = {
  background: '#FBF6EF',
  surface: '#FFFFFF',
  surfaceVariant: '#F2E9DD',
  onSurface: '#2E2420',
  onSurfaceVariant: '#6A5C54',
  outline: '#93857B',
  outlineVariant: '#E6DACB',
  primary: '#C23D29',
  onPrimary: '#FFFFFF',
  primaryContainer: '#FFDFD6',
  onPrimaryContainer: '#7A2012',
  error: '#B3261E',
  inverseSurface: '#342B27',
  inverseOnSurface: '#FBF6EF',
  inversePrimary: '#FFB4A5',
  backdrop: 'rgba(46, 36, 32, 0.5)',
  chartPrimary: '#E5573F',
  chartSecondary: '#6A5C54',
};

type Palette = typeof lightPalette;

const darkPalette: Palette = {
  background: '#1E1A18',
  surface: '#2B2623',
  surfaceVariant: '#39322E',
  onSurface: '#F6EEE6',
  onSurfaceVariant: '#C4B6AC',
  outline: '#8F8178',
  outlineVariant: '#483F3A',
  primary: '#FF927D',
  onPrimary: '#3B0D05',
  primaryContainer: '#632A1F',
  onPrimaryContainer: '#FFDFD6',
  error: '#FFB4AB',
  inverseSurface: '#F6EEE6',
  inverseOnSurface: '#2E2420',
  inversePrimary: '#B03421',
  backdrop: 'rgba(0, 0, 0, 0.65)',
  chartPrimary: '#F2664F',
  chartSecondary: '#D9CCC2',
};

type AppTheme = MD3Theme & { colors: Palette };

const displayFont = {
  fontFamily: DISPLAY_FONT_FAMILY,
  fontWeight: 'normal',
  letterSpacing: 0,
} as const;
const baseFonts = configureFonts({ config: { letterSpacing: 0 } });
const fonts = {
  ...baseFonts,
  headlineLarge: { ...baseFonts.headlineLarge, ...displayFont },
  headlineMedium: { ...baseFonts.headlineMedium, ...displayFont },
  headlineSmall: { ...baseFonts.headlineSmall, ...displayFont },
  titleLarge: { ...baseFonts.titleLarge, ...displayFont, fontSize: 19, lineHeight: 26 },
  titleMedium: { ...baseFonts.titleMedium, ...displayFont },
  titleSmall: { ...baseFonts.titleSmall, ...displayFont },
  labelLarge: { ...baseFonts.labelLarge, ...displayFont },
  labelMedium: { ...baseFonts.labelMedium, ...displayFont },
};

function createTheme(base: MD3Theme, palette: Palette): AppTheme {
  const { surface } = palette;
  return {
    ...base,
    fonts,
    colors: {
      ...base.colors,
      ...palette,
      onBackground: palette.onSurface,
      secondary: palette.primary,
      secondaryContainer: palette.primaryContainer,
      onSecondaryContainer: palette.onPrimaryContainer,
      // Paper's default elevation colours are tinted purple.
      elevation: {
        level0: 'transparent',
        level1: surface,
        level2: surface,
        level3: surface,
        level4: surface,
        level5: surface,
      },
    },
  };
}

export const lightTheme = createTheme(MD3LightTheme, lightPalette);
export const darkTheme = createTheme(MD3DarkTheme, darkPalette);

export function useAppTheme(): AppTheme {
  return useTheme<AppTheme>();
}

export const layout = StyleSheet.create({
  fill: { flex: 1 },
  shrink: { flexShrink: 1 },
  center: { alignItems: 'center', justifyContent: 'center' },
  centerText: { textAlign: 'center' },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  wrappingRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
  stack: { gap: spacing.sm },
  content: { padding: spacing.md, gap: spacing.md },
});
