import { useTheme } from '@/hooks/useTheme';
import { FONT_SIZE, RADIUS, SPACE, TOUCH_TARGET } from '@/theme/tokens';

interface InputStyle {
  box: {
    minHeight: number;
    paddingHorizontal: number;
    borderRadius: number;
    borderWidth: number;
    borderColor: string;
    backgroundColor: string;
  };
  text: { color: string; fontSize: number };
}

export function useInputStyle(invalid: boolean): InputStyle {
  const { colors } = useTheme();
  return {
    box: {
      minHeight: TOUCH_TARGET,
      paddingHorizontal: SPACE.sm + SPACE.xs,
      borderRadius: RADIUS.control,
      borderWidth: 1,
      borderColor: invalid ? colors.danger : colors.outline,
      backgroundColor: colors.ground,
    },
    text: { color: colors.text, fontSize: FONT_SIZE.body },
  };
}
