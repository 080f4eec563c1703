import type { ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useTheme } from '@/hooks/useTheme';

import { KeyboardAvoider } from './KeyboardAvoider';

/** The root of a screen. It pads the side insets; `Header` and `Footer` pad the other two. */
export function Screen({ children }: { children: ReactNode }): ReactNode {
  const { colors } = useTheme();
  const { left, right } = useSafeAreaInsets();
  return (
    <KeyboardAvoider
      style={{ backgroundColor: colors.background, paddingLeft: left, paddingRight: right }}
    >
      {children}
    </KeyboardAvoider>
  );
}
