import type { DocumentSortOrder } from './document';

export type AdConsent = 'unknown' | 'personalised' | 'non_personalised';
export type ThemePreference = 'system' | 'light' | 'dark';

export interface Settings {
  defaultJpgQuality: number;
  adConsent: AdConsent;
  theme: ThemePreference;
  sortOrder: DocumentSortOrder;
}

export const DEFAULT_SETTINGS: Settings = {
  defaultJpgQuality: 85,
  adConsent: 'unknown',
  theme: 'system',
  sortOrder: 'date',
};
