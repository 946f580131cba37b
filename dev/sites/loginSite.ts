import { text } from 'node:stream/consumers';

import {
  createSite,
  hasCookie,
  renderLinks,
  type Route,
  servePage,
  serveRedirect,
} from './routing';
import { TEST_LOGIN } from './testLogin';

const SESSION_COOKIE = 'session=signed-in';

const SIGN_IN_FORM = `
  <form method="post" action="/sign-in">
    <label>Username <input name="username" autocomplete="username"></label>
    <label>Password <input name="password" type="password" autocomplete="current-password"></label>
    <button>Sign in</button>
  </form>`;

function serveAccountPage(title: string, bodyHtml: string): Route {
  const links = renderLinks({ Account: '/', Bookings: '/bookings', 'Sign out': '/sign-out' });
  const serveSignedIn = servePage(
    title,
    `<p>Signed in as ${TEST_LOGIN.username}.</p>${bodyHtml}${links}`,
  );
  const serveSignedOut = servePage(
    'Sign in',
    `<p>See your bookings and tickets.</p>${SIGN_IN_FORM}`,
  );
  return (exchange) =>
    hasCookie(exchange.request, SESSION_COOKIE)
      ? serveSignedIn(exchange)
      : serveSignedOut(exchange);
}

export const handleLoginRequest = createSite({
  '/': serveAccountPage(
    'Your account',
    '<label>Email for tickets <input type="email" autocomplete="email"></label>',
  ),
  '/bookings': serveAccountPage(
    'Your bookings',
    '<p>Saturday, 07:42. Coach C, seats 41 and 42.</p>',
  ),
  '/sign-in': async (exchange) => {
    const form = new URLSearchParams(await text(exchange.request));
    if (
      form.get('username') !== TEST_LOGIN.username ||
      form.get('password') !== TEST_LOGIN.password
    ) {
      return servePage(
        'Sign in',
        `<p role="alert">Wrong username or password.</p>${SIGN_IN_FORM}`,
      )(exchange);
    }
    exchange.response.setHeader('Set-Cookie', `${SESSION_COOKIE}; Secure; HttpOnly; Max-Age=86400`);
    return serveRedirect('/')(exchange);
  },
  '/sign-out': (exchange) => {
    exchange.response.setHeader('Set-Cookie', `${SESSION_COOKIE}; Secure; Max-Age=0`);
    return serveRedirect('/')(exchange);
  },
});
