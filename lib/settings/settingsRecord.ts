import * as v from 'valibot';

import { LANGUAGE_TAGS } from '@/data/languages';
import { SEARCH_ENGINE_IDS } from '@/data/searchEngines';
import { parseJson } from '@/lib/common/parseJson';
import type { KeyValueStorage } from '@/lib/services';

export const SETTINGS_KEY = 'settings';
const FORMAT_VERSION = 1;

export const SESSION_TIMEOUTS_SEC = [0, 30, 60, 300, 900] as const;
export const THEME_NAMES = ['system', 'light', 'dark'] as const;

// Each field has its own fallback, so a damaged value does not affect the other fields.
const settingsSchema = v.object({
  sessionTimeoutSec: v.fallback(v.picklist(SESSION_TIMEOUTS_SEC), 60),
  searchEngine: v.fallback(v.picklist(SEARCH_ENGINE_IDS), 'duckduckgo'),
  theme: v.fallback(v.picklist(THEME_NAMES), 'system'),
  language: v.fallback(v.nullable(v.picklist(LANGUAGE_TAGS)), null),
  allowAutofill: v.fallback(v.boolean(), false),
  biometricEnabled: v.fallback(v.boolean(), false),
  // False leads to first run, which replaces the PIN, so a damaged value reads as true.
  onboarded: v.fallback(v.boolean(), true),
});

export type Settings = v.InferOutput<typeof settingsSchema>;

const FALLBACK_SETTINGS = v.parse(settingsSchema, {});

export const DEFAULT_SETTINGS: Settings = { ...FALLBACK_SETTINGS, onboarded: false };

export async function readSettings(storage: KeyValueStorage): Promise<Settings> {
  const text = await storage.getItem(SETTINGS_KEY);
  if (text === null) return DEFAULT_SETTINGS;
  return v.parse(v.fallback(settingsSchema, FALLBACK_SETTINGS), parseJson(text));
}

export function writeSettings(storage: KeyValueStorage, settings: Settings): Promise<void> {
  return storage.setItem(SETTINGS_KEY, JSON.stringify({ version: FORMAT_VERSION, ...settings }));
}
