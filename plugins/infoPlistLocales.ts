import { readFileSync } from 'node:fs';
import path from 'node:path';

import * as v from 'valibot';

import { LANGUAGE_TAGS, type LanguageTag } from '../data/languages';

const localeSchema = v.object({ biometrics: v.object({ faceIdUsage: v.string() }) });

export function readFaceIdUsage(languageTag: LanguageTag): string {
  const localePath = path.join(__dirname, '../data/locales', `${languageTag}.json`);
  return v.parse(localeSchema, JSON.parse(readFileSync(localePath, 'utf8'))).biometrics.faceIdUsage;
}

/** Expo writes a value between the quotes of an InfoPlist.strings entry without escaping it. */
export function escapeStringsValue(value: string): string {
  return value.replace(/["\\]/g, '\\$&');
}

/** Returns the value of Expo's `locales` property. */
export function readInfoPlistLocales() {
  return Object.fromEntries(
    LANGUAGE_TAGS.map((languageTag) => [
      languageTag,
      { ios: { NSFaceIDUsageDescription: escapeStringsValue(readFaceIdUsage(languageTag)) } },
    ]),
  );
}
