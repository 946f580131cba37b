import {
  decideNavigation,
  MAX_UPGRADE_COUNT,
  type Navigation,
  type NavigationSource,
  type NavigationStep,
} from './decideNavigation';
import type { LoadFailure } from './webView';

const HTTP_URL = 'http://a.test/page';
const HTTPS_URL = 'https://a.test/page';

function createRequest(url: string, source: NavigationSource = 'link'): NavigationStep {
  return { type: 'request', url, source };
}

function createFailure(reason: LoadFailure, url = HTTPS_URL): NavigationStep {
  return { type: 'failure', url, reason };
}

/** Decides `steps` as one chain, and returns the last decision as `<outcome> <url>`. */
function getOutcome(steps: NavigationStep[], httpAllowedHosts: string[] = []): string {
  let previous: Navigation | null = null;
  let outcome = '';
  for (const step of steps) {
    const decision = decideNavigation(step, previous, httpAllowedHosts);
    if (decision.type === 'block') {
      outcome = 'block';
    } else if (decision.type === 'error') {
      outcome = `${decision.error.type} ${decision.error.url}`;
    } else {
      outcome = `${decision.type} ${decision.navigation.url}`;
      previous = decision.navigation;
    }
  }
  return outcome;
}

describe.each([
  ['typedWithoutScheme', HTTPS_URL, 'allow', `httpWarning ${HTTP_URL}`],
  ['typed', HTTPS_URL, 'allow', `noConnection ${HTTPS_URL}`],
  ['link', HTTPS_URL, 'allow', `noConnection ${HTTPS_URL}`],
  ['link', HTTP_URL, 'rewrite', `httpWarning ${HTTP_URL}`],
] as const)('a %s request for %s', (source, url, expectedDecision, expectedFailureOutcome) => {
  const request = createRequest(url, source);

  it('loads over HTTPS first', () => {
    expect(getOutcome([request])).toBe(`${expectedDecision} ${HTTPS_URL}`);
  });

  it(`ends in ${expectedFailureOutcome} if HTTPS cannot connect`, () => {
    expect(getOutcome([request, createFailure('connection')])).toBe(expectedFailureOutcome);
  });

  it("ends the same way if the engine reports the app's own load as a request", () => {
    const steps = [request, createRequest(HTTPS_URL), createFailure('connection')];
    expect(getOutcome(steps)).toBe(expectedFailureOutcome);
  });

  it('warns if HTTPS redirects to its own HTTP address', () => {
    expect(getOutcome([request, createRequest(HTTP_URL)])).toBe(`httpWarning ${HTTP_URL}`);
  });

  it.each([
    ['certificate', 'certificate'],
    ['offline', 'noConnection'],
    ['other', 'noConnection'],
  ] as const)('never falls back to HTTP after the failure %j', (reason, expectedError) => {
    const outcome = getOutcome([request, createFailure(reason)], ['a.test']);
    expect(outcome).toBe(`${expectedError} ${HTTPS_URL}`);
  });
});

describe('an HTTP request', () => {
  it('warns at once if it was typed', () => {
    expect(getOutcome([createRequest(HTTP_URL, 'typed')])).toBe(`httpWarning ${HTTP_URL}`);
  });

  it('warns if native code refused it', () => {
    expect(getOutcome([createFailure('httpBlocked', HTTP_URL)])).toBe(`httpWarning ${HTTP_URL}`);
  });

  it('keeps its port, query and fragment when upgraded', () => {
    const outcome = getOutcome([createRequest('http://a.test:8080/?u=http://b.test#c')]);
    expect(outcome).toBe('rewrite https://a.test:8080/?u=http://b.test#c');
  });
});

describe('a host in httpAllowedHosts', () => {
  it.each(['typed', 'link'] as const)('loads a %s HTTP request', (source) => {
    expect(getOutcome([createRequest(HTTP_URL, source)], ['a.test'])).toBe(`allow ${HTTP_URL}`);
  });

  it.each(['http://www.a.test/', 'http://a.test.b.test/', 'http://a.test@b.test/'])(
    'does not cover %s',
    (url) => {
      expect(getOutcome([createRequest(url, 'typed')], ['a.test'])).toMatch(/^httpWarning/);
    },
  );

  const fallbackSteps = [
    createRequest(HTTPS_URL, 'typedWithoutScheme'),
    createFailure('connection'),
  ];

  it('falls back to HTTP without a second warning', () => {
    expect(getOutcome(fallbackSteps, ['a.test'])).toBe(`rewrite ${HTTP_URL}`);
  });

  it('does not fall back again if HTTP redirects to the failing HTTPS address', () => {
    const steps = [...fallbackSteps, createRequest(HTTPS_URL), createFailure('connection')];
    expect(getOutcome(steps, ['a.test'])).toBe(`noConnection ${HTTPS_URL}`);
  });
});

describe('a redirect chain', () => {
  it.each([
    ['upgrades another path', [HTTPS_URL, 'http://a.test/b'], 'rewrite https://a.test/b'],
    ['ignores a fragment', [`${HTTPS_URL}#top`, HTTP_URL], `httpWarning ${HTTP_URL}`],
    ['ends a cycle of hosts', [HTTP_URL, 'http://b.test/', HTTP_URL], `httpWarning ${HTTP_URL}`],
  ])('%s', (_name, urls, expectedOutcome) => {
    expect(getOutcome(urls.map((url) => createRequest(url)))).toBe(expectedOutcome);
  });

  it.each([
    [MAX_UPGRADE_COUNT, /^rewrite/],
    [MAX_UPGRADE_COUNT + 1, /^httpWarning/],
  ])('of %i different HTTP URLs ends in %s', (length, expectedOutcome) => {
    const steps = Array.from({ length }, (_, index) => createRequest(`${HTTP_URL}?${index}`));
    expect(getOutcome(steps)).toMatch(expectedOutcome);
  });

  it('offers no HTTP fallback for a host that a redirect named with HTTPS', () => {
    const url = 'https://b.test/';
    const steps = [createRequest(HTTP_URL), createRequest(url), createFailure('connection', url)];
    expect(getOutcome(steps)).toBe(`noConnection ${url}`);
  });
});

it.each(['tel:123', 'file:///a', 'javascript:1', 'data:,a', 'blob:https://a.test/1', 'https://'])(
  'blocks %s',
  (url) => {
    expect(getOutcome([createRequest(url)])).toBe('block');
  },
);
