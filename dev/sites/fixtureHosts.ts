export const FIXTURE_DESCRIPTIONS = {
  'login.test': 'Sign in and stay signed in',
  'coast.test': 'Articles with links',
  'files.test': 'Downloads, good and broken',
  'markers.test': 'A marker in every kind of storage',
  'forms.test': 'Forms that invite autofill',
  'dialogs.test': 'Page dialogs and HTTP sign-in',
  'links.test': 'Popups, other apps, dead ends',
  'device.test': 'Permissions, media, file upload',
  'cookies.test': 'A third-party cookie',
  'plain.test': 'HTTP only, with a request log',
  'downgrade.test': 'HTTPS that redirects to HTTP',
  'expired.test': 'An expired certificate',
};

/** Hosts that the sites above embed or redirect to. */
const SECONDARY_HOSTS = ['frames.test', 'mirror.test', 'tracker.test'] as const;

export type FixtureHost = keyof typeof FIXTURE_DESCRIPTIONS | (typeof SECONDARY_HOSTS)[number];

export const FIXTURE_HOSTS = [...Object.keys(FIXTURE_DESCRIPTIONS), ...SECONDARY_HOSTS];

export function isFixtureHost(host: string): host is FixtureHost {
  return FIXTURE_HOSTS.includes(host);
}
