import {
  createSite,
  escapeHtml,
  renderLinks,
  type Route,
  servePage,
  serveRedirect,
} from './routing';

export function createPlainSite(requestLog: string[]) {
  const serveLog: Route = (exchange) => {
    const items = requestLog
      .filter((url) => url.startsWith('http:'))
      .map((url) => `<li>${escapeHtml(url)}</li>`);
    return servePage(
      'Plain HTTP',
      `<p>These requests reached the fixture sites unencrypted:</p><ol>${items.join('')}</ol>`,
    )(exchange);
  };
  return createSite({ '/': serveLog, '/form': serveLog });
}

function serveOnHttps(route: Route): Route {
  const serveHttpPage = servePage('Downgraded', '<p>This page arrived over plain HTTP.</p>');
  return (exchange) =>
    exchange.url.protocol === 'https:' ? route(exchange) : serveHttpPage(exchange);
}

export const handleDowngradeRequest = createSite({
  '/': servePage(
    'Redirects to HTTP',
    renderLinks({ 'Redirect by 302': '/302', 'Redirect by script': '/script' }),
  ),
  '/302': serveOnHttps(serveRedirect('http://downgrade.test/302')),
  '/script': serveOnHttps(
    servePage('Redirecting', `<script>location.replace('http://downgrade.test/script')</script>`),
  ),
});
