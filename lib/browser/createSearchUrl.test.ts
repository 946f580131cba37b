import { createSearchUrl } from './createSearchUrl';

it.each([
  ['duckduckgo', 'https://duckduckgo.com/?q=weather'],
  ['startpage', 'https://www.startpage.com/sp/search?q=weather'],
  ['brave', 'https://search.brave.com/search?q=weather'],
  ['qwant', 'https://www.qwant.com/?q=weather'],
  ['ecosia', 'https://www.ecosia.org/search?q=weather'],
  ['google', 'https://www.google.com/search?q=weather'],
  ['bing', 'https://www.bing.com/search?q=weather'],
] as const)('creates the query URL of %s', (engineId, expectedUrl) => {
  expect(createSearchUrl(engineId, 'weather')).toBe(expectedUrl);
});

it.each([
  ['c++ & c#', 'c%2B%2B%20%26%20c%23'],
  ['$& $` $$', '%24%26%20%24%60%20%24%24'],
  ['100%s', '100%25s'],
  ['ü😀', '%C3%BC%F0%9F%98%80'],
  ['a\ud83d', 'a%EF%BF%BD'],
  ['\ude00a', '%EF%BF%BDa'],
])('encodes the query %j', (query, expectedQuery) => {
  expect(createSearchUrl('duckduckgo', query)).toBe(`https://duckduckgo.com/?q=${expectedQuery}`);
});
