import { terminateRenderer } from '../preview/terminateRenderer';
import type { Tour } from './tour';

export const tourBrowser: Tour = async (app, visitState) => {
  const { browser, pageError, tabs } = app.messages;
  await app.launchUnlocked();
  await visitState('Blank tab');
  await app.getAddressField().fill('trains to the coast');
  await visitState('Address editing');
  await app.openSite('coast.test');
  await visitState('Page');
  await app.getButton(browser.menu).click();
  await visitState('Menu');
  await app.getButton(tabs.new).click();

  const errorPages = {
    'http://plain.test': pageError.httpTitle,
    'expired.test': pageError.certificateTitle,
    'www.tickets.unknown.test': pageError.connectionTitle,
  };
  for (const [address, title] of Object.entries(errorPages)) {
    await app.submitAddress(address);
    await app.getHeading(title).waitFor();
    await visitState(title);
    await app.openNewTab();
  }
  await app.openSite('login.test');
  await app.openTabs();
  await visitState('Tabs');
};

export const tourPageDialogs: Tour = async (app, visitState) => {
  const { common, pageError } = app.messages;
  await app.launchUnlocked();
  const site = await app.openSite('dialogs.test');
  for (const name of ['Confirm', 'Prompt', 'HTTP sign-in']) {
    await site.getByText(name, { exact: true }).focus();
    await app.getWebView().press('Enter');
    await app.getButton(common.cancel).waitFor();
    await visitState(name);
    await app.getButton(common.cancel).click();
  }

  await terminateRenderer(await app.openSite('coast.test'));
  await terminateRenderer(await app.getSitePage());
  await app.getHeading(pageError.rendererTitle).waitFor();
  await visitState('Renderer terminated');
};
