import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import type { ProviderProps } from 'react-native-paper';

type IconName = keyof typeof MaterialCommunityIcons.glyphMap;

export const PAPER_SETTINGS: ProviderProps['settings'] = {
  // Every icon is decorative. Paper's default exposes each as an unnamed image.
  icon: ({ name, color, size }) => (
    <MaterialCommunityIcons aria-hidden name={name as IconName} color={color} size={size} />
  ),
};
