import { createI18n } from './createI18n';

it('uses the plural categories of the language', () => {
  const { t } = createI18n('pl');
  const nouns = [1, 2, 5].map((count) => t('vault.count', { count }).replace(/\d/, ''));
  expect(new Set(nouns).size).toBe(3);
});

it.each(['<b>a & b</b>', '{{title}}', '$t(wipe.button)', '$& $1'])(
  'inserts %j as text',
  (title) => {
    expect(createI18n('en').t('tabs.closeNamed', { title })).toBe(`Close tab: ${title}`);
  },
);
