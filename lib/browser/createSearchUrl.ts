import { SEARCH_ENGINES, type SearchEngineId } from '@/data/searchEngines';

import { replaceLoneSurrogates } from './untrustedText';

export function createSearchUrl(engineId: SearchEngineId, query: string): string {
  // encodeURIComponent throws on a lone surrogate. It encodes `$`, so `replace` expands nothing.
  const encodedQuery = encodeURIComponent(replaceLoneSurrogates(query));
  return SEARCH_ENGINES[engineId].urlTemplate.replace('%s', encodedQuery);
}
