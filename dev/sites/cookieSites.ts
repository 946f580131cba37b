import { createSite, hasCookie, renderLinks, servePage, serveRedirect } from './routing';

const TRACKER_COOKIE = 'visitor=1';

export const handleCookiesRequest = createSite({
  '/': servePage(
    'Third-party cookies',
    `<p>This frame comes from tracker.test, which tries to set a cookie.</p>
    <iframe title="Tracker" src="https://tracker.test/"></iframe>
    ${renderLinks({ 'Visit tracker.test itself': 'https://tracker.test/' })}`,
  ),
});

export const handleTrackerRequest = createSite({
  '/': (exchange) => {
    exchange.response.setHeader('Set-Cookie', `${TRACKER_COOKIE}; Secure; SameSite=None`);
    return serveRedirect('/result')(exchange);
  },
  '/result': (exchange) => {
    const title = hasCookie(exchange.request, TRACKER_COOKIE)
      ? 'Cookie received'
      : 'Cookie blocked';
    return servePage(title, '<p>tracker.test set a cookie, then asked for it back.</p>')(exchange);
  },
});
