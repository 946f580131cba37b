export interface FormPage {
  title: string;
  /** `otherOrigin` is a URL prefix that serves the same pages from another site. */
  renderBody(otherOrigin: string): string;
}

function renderInput(label: string, autocomplete: string, attributes = ''): string {
  return `<label>${label}<br>
    <input name="${autocomplete}" autocomplete="${autocomplete}" ${attributes}></label>`;
}

function renderForm(...rows: string[]): string {
  const paragraphs = rows.map((row) => `<p>${row}</p>`).join('');
  return `<form method="post" action="/submit">${paragraphs}<button>Submit</button></form>`;
}

const USERNAME_INPUT = renderInput('User name', 'username');
const PASSWORD_INPUT = renderInput('Password', 'current-password', 'type="password"');

function renderShadowForm(mode: ShadowRootMode): string {
  return `<div id="host"></div>
    <script>
      document.getElementById('host').attachShadow({ mode: '${mode}' }).innerHTML =
        ${JSON.stringify(renderForm(USERNAME_INPUT, PASSWORD_INPUT))};
    </script>`;
}

/** A button that replaces itself with `inputHtml`, and focuses that input in the same task. */
function renderNextButton(inputHtml: string): string {
  return `<button id="next" type="button">Next</button>
    <script>
      document.getElementById('next').onclick = ({ target: { parentElement } }) => {
        parentElement.innerHTML = ${JSON.stringify(inputHtml)};
        parentElement.querySelector('input').focus();
      };
    </script>`;
}

export const FORM_PAGES: Record<string, FormPage> = {
  '/sign-in': {
    title: 'Sign-in',
    renderBody: () => renderForm(renderInput('User name', 'username', 'autofocus'), PASSWORD_INPUT),
  },
  '/two-step': {
    title: 'Two-step sign-in',
    renderBody: () => renderForm(USERNAME_INPUT, renderNextButton(PASSWORD_INPUT)),
  },
  '/card': {
    title: 'Card',
    renderBody: () =>
      renderForm(
        renderInput('Card number', 'cc-number', 'inputmode="numeric"'),
        renderInput('Expiry date', 'cc-exp'),
        renderInput('Security code', 'cc-csc', 'inputmode="numeric"'),
        '<input type="hidden" name="order" value="17">',
      ),
  },
  '/address': {
    title: 'Address',
    renderBody: () =>
      renderForm(
        renderInput('Email', 'email', 'type="email"'),
        `<label>Street<br>
          <textarea name="street-address" autocomplete="street-address"></textarea></label>`,
        `<label>Country<br><select name="country" autocomplete="country">
          <option>Brazil</option><option>Kenya</option></select></label>`,
      ),
  },
  '/one-time-code': {
    title: 'One-time code',
    renderBody: () => renderForm(renderInput('Code', 'one-time-code', 'inputmode="numeric"')),
  },
  '/react': {
    title: 'React-controlled form',
    renderBody: () => '<div id="root"></div><script src="/reactForm.js"></script>',
  },
  '/cross-origin-frame': {
    title: 'Cross-origin frame',
    renderBody: (otherOrigin) =>
      `<iframe title="Card" src="${otherOrigin}/card" width="100%" height="420"></iframe>`,
  },
  '/open-shadow-root': { title: 'Open shadow root', renderBody: () => renderShadowForm('open') },
  '/closed-shadow-root': {
    title: 'Closed shadow root',
    renderBody: () => renderShadowForm('closed'),
  },
  '/appended-field': {
    title: 'Field focused as it is appended',
    renderBody: () => renderForm(renderNextButton(USERNAME_INPUT)),
  },
};
