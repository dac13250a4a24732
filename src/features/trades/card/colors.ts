import { brandColors, lightTheme } from '../../../ui/theme';

/** The card looks the same in both themes, because other people see it. */
export const cardColors = {
  backdrop: lightTheme.colors.chartPrimary,
  backdropDot: brandColors.coral,
  panel: brandColors.cream,
  tile: lightTheme.colors.surface,
  photoBackground: lightTheme.colors.surfaceVariant,
  shadow: '#2E24201F',
  text: brandColors.ink,
  secondaryText: lightTheme.colors.onSurfaceVariant,
  inverseText: '#FFFFFF',
  offer: lightTheme.colors.primary,
  wishlist: '#1F7A6D',
  wishlistCapsule: brandColors.teal,
} as const;
