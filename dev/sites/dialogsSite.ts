import { createSite, servePage } from './routing';
import { TEST_LOGIN } from './testLogin';

const EXPECTED_AUTHORIZATION = `Basic ${btoa(`${TEST_LOGIN.username}:${TEST_LOGIN.password}`)}`;

export const handleDialogsRequest = createSite({
  '/': servePage(
    'Dialogs',
    `<p>Answer: <output id="answer">none yet</output></p>
    <nav>
      <button onclick="alert('Your seat is booked.'); answer.value = 'closed'">Alert</button>
      <button onclick="answer.value = confirm('Give up this seat?')">Confirm</button>
      <button onclick="answer.value = prompt('Which station?', 'Harbour')">Prompt</button>
      <button onclick="for (let i = 1; i <= 50; i++) alert('Alert ' + i); answer.value = 'loop ended'">
        50 alerts in a loop
      </button>
      <a href="/members">HTTP sign-in</a>
    </nav>`,
  ),
  '/members': (exchange) => {
    if (exchange.request.headers.authorization === EXPECTED_AUTHORIZATION) {
      return servePage('Members', '<p>The server accepted the test login.</p>')(exchange);
    }
    exchange.response.statusCode = 401;
    exchange.response.setHeader('WWW-Authenticate', 'Basic realm="Members only"');
    return servePage('Not signed in', '<p>This page needs the test login.</p>')(exchange);
  },
});
