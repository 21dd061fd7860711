import { screen } from '@testing-library/react-native';

import { allowConsoleOutput } from '../support/consoleGuard';
import { pressButton } from '../support/interactions';
import { pressLink } from '../support/lessons';
import { renderApp } from '../support/renderApp';

// The build supplies both values. This factory runs before AboutScreen reads process.env.
jest.mock('expo-constants', () => {
  process.env.EXPO_PUBLIC_PRIVACY_POLICY_URL = 'https://example.com/privacy';
  return { __esModule: true, default: { expoConfig: { version: '2.3.4' } } };
});

async function renderAbout() {
  const device = await renderApp();
  await pressButton('Settings');
  await pressButton('About Kamosu');
  return device;
}

describe('About', () => {
  beforeEach(() => renderAbout());

  it("shows the app config's version", () => {
    expect(screen.getByText('Version 2.3.4')).toBeOnTheScreen();
  });

  it.each([
    ['An unofficial study aid', /not affiliated with or endorsed by/],
    [
      'How the content was made',
      /lessons, glossary.*exam papers.*written and translated by an AI model.*no expert review/,
    ],
    ['Not medical advice', /for exam study only/],
    ['Privacy', /no account, analytics or tracking/],
  ])('has the statement "%s"', (heading, expectedText) => {
    expect(screen.getByRole('heading', { name: heading })).toBeOnTheScreen();
    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it.each([
    ['Fraunces', /The Fraunces Project Authors.*SIL OPEN FONT LICENSE/],
    ['Inter', /The Inter Project Authors.*SIL OPEN FONT LICENSE/],
    ['Zen Maru Gothic', /The Zen Maru Gothic Project Authors.*SIL OPEN FONT LICENSE/],
    ['Zen Kaku Gothic New', /The Zen Kaku Gothic Project Authors.*SIL OPEN FONT LICENSE/],
    ['Ionicons', /MIT License.*Ionic/],
  ])('shows the license of the font %s', async (fontName, expectedText) => {
    await pressButton(fontName);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });
});

describe('the privacy policy link', () => {
  it("opens the publisher's page", async () => {
    const { openUrl } = await renderAbout();

    await pressLink('Privacy policy');

    expect(openUrl).toHaveBeenCalledWith('https://example.com/privacy');
  });

  it('says when no browser opens', async () => {
    allowConsoleOutput(/Injected fault/);
    const { openUrl } = await renderAbout();
    openUrl.mockRejectedValue(new Error('Injected fault'));

    await pressLink('Privacy policy');

    expect(screen.getByRole('alert')).toHaveTextContent(/Couldn't open the page/);
  });
});
