import { useTheme } from '@/hooks/useTheme';
import { FONT_SIZE, HEADING_FONT } from '@/theme/tokens';

interface HeaderOptions {
  headerShadowVisible: boolean;
  headerTintColor: string;
  headerTitleStyle: {
    fontFamily: string;
    fontSize: number;
    fontWeight: 'normal';
    color: string;
  };
}

export function useHeaderOptions(size: 'title' | 'heading'): HeaderOptions {
  const { colors } = useTheme();
  return {
    headerShadowVisible: false,
    headerTintColor: colors.brand,
    headerTitleStyle: {
      fontFamily: HEADING_FONT,
      fontSize: FONT_SIZE[size],
      fontWeight: 'normal',
      color: colors.text,
    },
  };
}
