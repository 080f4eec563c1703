import { createContext, use, type Context } from 'react';

import type { LibraryContext } from '@/lib/documents/context';
import type { Settings } from '@/lib/model/settings';
import type { Services } from '@/lib/services/services';

import { LIGHT_THEME, type Theme } from './theme';

export interface SettingsState {
  settings: Settings;
  isLoaded: boolean;
  updateSettings(changes: Partial<Settings>): void;
}

export const ServicesContext = createContext<Services | null>(null);
export const SettingsContext = createContext<SettingsState | null>(null);
export const OpenLibraryContext = createContext<LibraryContext | null>(null);
export const ThemeContext = createContext<Theme>(LIGHT_THEME);

export function useRequiredContext<Value>(context: Context<Value | null>, name: string): Value {
  const value = use(context);
  if (value === null) throw new Error(`${name} has no provider above this component`);
  return value;
}
