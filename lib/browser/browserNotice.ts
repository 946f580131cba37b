export type BrowserNotice = { type: 'tabLimitReached' | 'addressTooLong' | 'schemeBlocked' };
