import { LANGUAGE_TAGS, type LanguageTag } from './languages';
import { loadMessages } from './loadMessages';

const PLURAL_SUFFIX = /_(zero|one|two|few|many|other)$/;
// Arabic and Hebrew can express these counts in the noun itself.
const IMPLIED_COUNT_KEY = /^(ar|he):.*_(zero|one|two)$/;

function flattenMessages(messages: object, prefix = ''): [string, string][] {
  return Object.entries(messages).flatMap(([name, value]) =>
    typeof value === 'string'
      ? [[prefix + name, value]]
      : flattenMessages(value, `${prefix}${name}.`),
  );
}

function getPlaceholders(text: string): string {
  return (text.match(/{{.*?}}/g) ?? []).sort().join();
}

const ENGLISH_MESSAGES = new Map(flattenMessages(loadMessages('en')));

function getExpectedKeys(languageTag: LanguageTag): Set<string> {
  const { pluralCategories } = new Intl.PluralRules(languageTag).resolvedOptions();
  const keys = [...ENGLISH_MESSAGES.keys()];
  return new Set(
    keys.flatMap((key) =>
      pluralCategories.map((category) => key.replace(PLURAL_SUFFIX, `_${category}`)),
    ),
  );
}

it('has 31 languages', () => {
  expect(LANGUAGE_TAGS).toHaveLength(31);
});

describe.each(LANGUAGE_TAGS.filter((tag) => tag !== 'en'))('%s', (languageTag) => {
  const messages = flattenMessages(loadMessages(languageTag));

  it('has a text for every key and plural category', () => {
    const keys = messages.filter(([, text]) => text.trim() !== '').map(([key]) => key);
    expect(new Set(keys)).toEqual(getExpectedKeys(languageTag));
  });

  it('has the placeholders of the English text', () => {
    const mismatches = messages.filter(([key, text]) => {
      const englishText = ENGLISH_MESSAGES.get(key.replace(PLURAL_SUFFIX, '_other')) ?? '';
      return (
        !IMPLIED_COUNT_KEY.test(`${languageTag}:${key}`) &&
        getPlaceholders(text) !== getPlaceholders(englishText)
      );
    });
    expect(mismatches).toEqual([]);
  });

  it('has no sentence in English', () => {
    expect(
      messages.filter(([key, text]) => text.endsWith('.') && text === ENGLISH_MESSAGES.get(key)),
    ).toEqual([]);
  });
});
