import { z } from 'zod';

import { MAX_JPG_QUALITY, MIN_JPG_QUALITY } from '@/lib/model/limits';
import { DEFAULT_SETTINGS, type Settings } from '@/lib/model/settings';
import type { SettingsStore } from '@/lib/services/settingsStore';

const SETTINGS_KEY = 'settings';

/** A missing or unknown value takes its default, so settings of any release load. */
const settingsSchema = z.object({
  defaultJpgQuality: z
    .int()
    .min(MIN_JPG_QUALITY)
    .max(MAX_JPG_QUALITY)
    .catch(DEFAULT_SETTINGS.defaultJpgQuality),
  adConsent: z
    .enum(['unknown', 'personalised', 'non_personalised'])
    .catch(DEFAULT_SETTINGS.adConsent),
  theme: z.enum(['system', 'light', 'dark']).catch(DEFAULT_SETTINGS.theme),
  sortOrder: z.enum(['date', 'name', 'size']).catch(DEFAULT_SETTINGS.sortOrder),
});

export async function loadSettings(store: SettingsStore): Promise<Settings> {
  return settingsSchema.parse(JSON.parse((await store.getItem(SETTINGS_KEY)) ?? '{}'));
}

export function saveSettings(store: SettingsStore, settings: Settings): Promise<void> {
  return store.setItem(SETTINGS_KEY, JSON.stringify(settings));
}
