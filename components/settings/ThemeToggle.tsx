import type { ReactNode } from 'react';

import { IconButton } from '@/components/ui/IconButton';
import { useSettings } from '@/hooks/useSettings';
import { useTheme } from '@/hooks/useTheme';

export function ThemeToggle(): ReactNode {
  const { isDark } = useTheme();
  const { updateSettings } = useSettings();
  const theme = isDark ? 'light' : 'dark';
  return (
    <IconButton
      icon={isDark ? 'white-balance-sunny' : 'weather-night'}
      label={`Switch to ${theme} theme`}
      onPress={() => updateSettings({ theme })}
    />
  );
}
