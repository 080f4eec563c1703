import * as z from 'zod/mini';

import { MAX_JPG_QUALITY, MIN_JPG_QUALITY } from '@/lib/model/limits';
import { DEFAULT_SETTINGS, type Settings } from '@/lib/model/settings';
import type { SettingsStore } from '@/lib/services/settingsStore';

const SETTINGS_KEY = 'settings';

/** A missing or unknown value takes its default, so settings of any release load. */
const settingsSchema = z.object({
  defaultJpgQuality: z.catch(
    z.int().check(z.gte(MIN_JPG_QUALITY), z.lte(MAX_JPG_QUALITY)),
    DEFAULT_SETTINGS.defaultJpgQuality,
  ),
  adConsent: z.catch(
    z.enum(['unknown', 'personalised', 'non_personalised']),
    DEFAULT_SETTINGS.adConsent,
  ),
  theme: z.catch(z.enum(['system', 'light', 'dark']), DEFAULT_SETTINGS.theme),
  sortOrder: z.catch(z.enum(['date', 'name', 'size']), DEFAULT_SETTINGS.sortOrder),
});

export async function loadSettings(store: SettingsStore): Promise<Settings> {
  return settingsSchema.parse(JSON.parse((await store.getItem(SETTINGS_KEY)) ?? '{}'));
}

export function saveSettings(store: SettingsStore, settings: Settings): Promise<void> {
  return store.setItem(SETTINGS_KEY, JSON.stringify(settings));
}
