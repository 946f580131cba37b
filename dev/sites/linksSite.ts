import { createSite, renderLinks, servePage, serveRedirect } from './routing';

export const OTHER_SCHEME_URLS = {
  'intent:': 'intent://scan/#Intent;scheme=fixture;end',
  'market:': 'market://details?id=test.fixture',
  'tel:': 'tel:5550100',
  'file:': 'file:///fixture.txt',
};

export const handleLinksRequest = createSite({
  '/': servePage(
    'Links',
    `<h2>New windows</h2>
    <nav>
      <a href="https://coast.test/" target="_blank">Link to a new tab</a>
      <button onclick="window.open('https://coast.test/')">Open a window</button>
      <a href="/popups">20 windows without a tap</a>
    </nav>
    <h2>Plain HTTP</h2>
    ${renderLinks({
      'HTTP link to a site with HTTPS': 'http://coast.test/',
      'HTTP link to a site without HTTPS': 'http://plain.test/',
    })}
    <form method="post" action="http://plain.test/form"><button>Post a form over HTTP</button></form>
    <h2>Other apps</h2>
    ${renderLinks(OTHER_SCHEME_URLS)}
    <h2>Pages that never arrive</h2>
    ${renderLinks({
      'No content': 'https://files.test/no-content',
      'Stalled server': 'https://files.test/stalled',
      'A download': 'https://files.test/train-tickets.pdf',
    })}`,
  ),
  '/popups': servePage(
    'Popups',
    `<script>for (let i = 0; i < 20; i++) window.open('https://coast.test/')</script>
    <p>This page asked for 20 windows.</p>`,
  ),
  '/redirect': (exchange) => serveRedirect(exchange.url.searchParams.get('to') ?? '/')(exchange),
});
