import { useReducedMotion } from 'react-native-reanimated';
import { useTheme } from './useTheme';

interface StackOptions {
  headerShown: false;
  animation: 'none' | 'default';
  contentStyle: { backgroundColor: string };
}

/** The screen options that every stack navigator shares. */
export function useStackOptions(): StackOptions {
  const { colors } = useTheme();
  const isMotionReduced = useReducedMotion();
  return {
    headerShown: false,
    animation: isMotionReduced ? 'none' : 'default',
    contentStyle: { backgroundColor: colors.background },
  };
}
