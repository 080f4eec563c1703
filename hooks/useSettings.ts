import { SettingsContext, useRequiredContext, type SettingsState } from '@/context/contexts';

export function useSettings(): SettingsState {
  return useRequiredContext(SettingsContext, 'SettingsContext');
}
