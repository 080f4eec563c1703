import { use } from 'react';

import { ThemeContext } from '@/context/contexts';
import type { Theme } from '@/context/theme';

export function useTheme(): Theme {
  return use(ThemeContext);
}
