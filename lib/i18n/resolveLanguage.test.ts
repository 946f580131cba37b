import { LANGUAGE_TAGS } from '@/data/languages';

import { resolveLanguage } from './resolveLanguage';

it('maps each supported tag to itself', () => {
  expect(LANGUAGE_TAGS.map((tag) => resolveLanguage([tag]))).toEqual(LANGUAGE_TAGS);
});

it.each([
  ['de-AT', 'de'],
  ['es-419', 'es'],
  ['pt-PT', 'pt-BR'],
  ['pt_BR', 'pt-BR'],
  ['iw-IL', 'he'],
  ['in-ID', 'id'],
  ['tl-PH', 'fil'],
  ['zh', 'zh-Hans'],
  ['zh-CN', 'zh-Hans'],
  ['zh-TW', 'zh-Hant'],
  ['zh-HK', 'zh-Hant'],
  ['zh-Hans-HK', 'zh-Hans'],
  ['zh-Hant-CN', 'zh-Hant'],
  ['fi-FI', 'en'],
  ['', 'en'],
])('maps %j to %s', (systemTag, expectedTag) => {
  expect(resolveLanguage([systemTag])).toBe(expectedTag);
});

it('takes the first supported language of several', () => {
  expect(resolveLanguage(['ca-ES', 'es-ES', 'en-GB'])).toBe('es');
});
