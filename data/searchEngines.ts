export const SEARCH_ENGINES = {
  duckduckgo: { name: 'DuckDuckGo', urlTemplate: 'https://duckduckgo.com/?q=%s' },
  startpage: { name: 'Startpage', urlTemplate: 'https://www.startpage.com/sp/search?q=%s' },
  brave: { name: 'Brave Search', urlTemplate: 'https://search.brave.com/search?q=%s' },
  qwant: { name: 'Qwant', urlTemplate: 'https://www.qwant.com/?q=%s' },
  ecosia: { name: 'Ecosia', urlTemplate: 'https://www.ecosia.org/search?q=%s' },
  google: { name: 'Google', urlTemplate: 'https://www.google.com/search?q=%s' },
  bing: { name: 'Bing', urlTemplate: 'https://www.bing.com/search?q=%s' },
} as const;

export type SearchEngineId = keyof typeof SEARCH_ENGINES;

export const SEARCH_ENGINE_IDS = Object.keys(SEARCH_ENGINES) as SearchEngineId[];
