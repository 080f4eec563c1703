import { useEffect, useMemo, useState, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';

import { DEFAULT_SETTINGS, type Settings } from '@/lib/model/settings';
import type { SettingsStore } from '@/lib/services/settingsStore';
import { loadSettings, saveSettings } from '@/lib/storage/settings';
import { showToast } from '@/stores/toast';

import { SettingsContext, ThemeContext, type SettingsState } from './contexts';
import { DARK_THEME, LIGHT_THEME } from './theme';

interface SettingsProviderProps {
  settingsStore: SettingsStore;
  children: ReactNode;
}

/** Provides the settings, and the theme that they select. */
export function SettingsProvider({ settingsStore, children }: SettingsProviderProps): ReactNode {
  const [loadedSettings, setLoadedSettings] = useState<Settings | null>(null);
  const systemColorScheme = useColorScheme();

  useEffect(() => {
    loadSettings(settingsStore).then(setLoadedSettings, () => setLoadedSettings(DEFAULT_SETTINGS));
  }, [settingsStore]);

  const state = useMemo<SettingsState>(() => {
    const settings = loadedSettings ?? DEFAULT_SETTINGS;
    return {
      settings,
      isLoaded: loadedSettings !== null,
      updateSettings(changes) {
        const updatedSettings = { ...settings, ...changes };
        setLoadedSettings(updatedSettings);
        saveSettings(settingsStore, updatedSettings).catch(() =>
          showToast("This setting couldn't be saved. It lasts until you close Sheaf."),
        );
      },
    };
  }, [loadedSettings, settingsStore]);

  const { theme } = state.settings;
  const colorScheme = theme === 'system' ? systemColorScheme : theme;
  return (
    <SettingsContext value={state}>
      <ThemeContext value={colorScheme === 'dark' ? DARK_THEME : LIGHT_THEME}>
        {children}
      </ThemeContext>
    </SettingsContext>
  );
}
