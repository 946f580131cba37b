import { screen } from '@testing-library/react-native';

import {
  getHeading,
  openPage,
  pressControls,
  renderUnlockedApp,
  runAction,
  submitAddress,
  typeText,
} from '@/test/renderApp';

async function renderAppWithPage() {
  const services = await renderUnlockedApp();
  return { ...services, view: await openPage(services, 'coast.test', 'Beaches') };
}

describe('the address field', () => {
  it.each([
    ['trains to the coast', 'trains to the coast, Search with DuckDuckGo'],
    [' Coast.TEST ', 'https://coast.test/, Open this site'],
  ])('says what Enter does with %j', async (text, expectedLabel) => {
    await renderUnlockedApp();
    await typeText('Search or address', text);
    expect(screen.getByLabelText(expectedLabel)).toBeVisible();
  });

  it('keeps text that it refuses as too long', async () => {
    await renderUnlockedApp();
    await submitAddress('a'.repeat(8193));
    expect(screen.getByLabelText('Search or address')).toHaveDisplayValue('a'.repeat(8193));
  });

  it.each([false, true])(
    'is closed to autofill and suggestions when allowAutofill is %s',
    async (allowAutofill) => {
      await renderUnlockedApp({ settings: { allowAutofill } });
      expect(screen.getByLabelText('Search or address').props).toMatchObject({
        autoComplete: 'off',
        autoCorrect: false,
        importantForAutofill: 'noExcludeDescendants',
        spellCheck: false,
        textContentType: 'none',
      });
    },
  );
});

it('re-renders the progress bar alone on a progress event', async () => {
  const { view } = await renderAppWithPage();
  await runAction(() => view.emitEvent({ type: 'loadStarted' }));
  // A component that renders passes a new props object to each of its children.
  const propsBefore = new Map(
    screen.UNSAFE_root.findAll(() => true).map((node) => [node, node.props]),
  );

  await runAction(() => view.emitEvent({ type: 'progressChanged', progress: 0.5 }));

  const outermostChangedNodes = screen.UNSAFE_root.findAll(
    (node) => propsBefore.get(node) !== node.props,
    { deep: false },
  );
  expect(outermostChangedNodes.map((node) => node.props.role)).toEqual(['progressbar']);
});

it('keeps the web view of a tab across a switch', async () => {
  const { view, webEngine } = await renderAppWithPage();
  await pressControls('Menu', 'New tab', '2 tabs', 'Beaches');
  expect(webEngine.getNewestView()).toBe(view);
});

it.each(['New tab', 'Settings'])(
  'tells the web view that it is hidden after %s',
  async (menuItem) => {
    const { view } = await renderAppWithPage();
    await pressControls('Menu', menuItem);
    expect(view.props.isVisible).toBe(false);
  },
);

it('shows a blank tab after the last tab is closed', async () => {
  await renderAppWithPage();
  await pressControls('1 tab', 'Close tab: Beaches');
  expect(getHeading('Blanko')).toBeVisible();
});

it('hides the content behind an overlay from screen readers', async () => {
  await renderUnlockedApp();
  await pressControls('Menu');
  expect(screen.queryByText(/Keeps no history/)).toBeNull();
});

it('sends the typed credentials to the HTTP sign-in that asked', async () => {
  const { view } = await renderAppWithPage();
  await runAction(() => view.requestDialog({ id: 'auth-1', type: 'httpAuth' }));
  await typeText('User name', 'reader');
  await typeText('Password', ' pass word ');
  await pressControls('Sign in');
  expect(view.commands).toEqual([
    {
      type: 'respondToDialog',
      dialogId: 'auth-1',
      response: { isAccepted: true, text: 'reader', password: ' pass word ' },
    },
  ]);
});

describe('Android Back', () => {
  it('closes the menu before it goes back in the page', async () => {
    const { view, appLifecycle } = await renderAppWithPage();
    await runAction(() => view.completeLoad({ canGoBack: true }));
    await pressControls('Menu');
    await runAction(() => appLifecycle.pressBack());
    expect(view.commands).toEqual([]);
    await runAction(() => appLifecycle.pressBack());
    expect(view.commands).toEqual([{ type: 'goBack' }]);
  });

  it('closes a sheet before its screen', async () => {
    const { appLifecycle } = await renderUnlockedApp();
    await pressControls('Wipes and locks');
    await runAction(() => appLifecycle.pressBack());
    expect(screen.getByLabelText('Change PIN')).toBeVisible();
  });

  it('leaves the app from the first page, without a wipe', async () => {
    const { view, appLifecycle, webEngine } = await renderAppWithPage();
    await runAction(() => appLifecycle.pressBack());
    expect(appLifecycle.backgroundedAt).not.toBeNull();
    expect(webEngine.getNewestView()).toBe(view);
  });
});
