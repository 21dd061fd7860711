import { screen } from '@testing-library/react-native';

import { getButton, pressButton, pressRadio, queryButton } from '../support/interactions';
import { renderApp } from '../support/renderApp';
import { getStoredProductIds, openUnlock } from '../support/serviceInteractions';

describe('Unlock for a free user', () => {
  it("shows both products with the store's price strings", async () => {
    const { billing } = await renderApp();
    jest.spyOn(billing, 'getProducts').mockResolvedValue({
      status: 'success',
      products: [
        { id: 'unlock_all_no_ads', price: '7,49 €' },
        { id: 'unlock_all', price: '4,99 €' },
      ],
    });

    await openUnlock();

    expect(screen.getByRole('radio', { name: /^Unlock all/ })).toHaveTextContent(/4,99 €/);
    expect(screen.getByRole('radio', { name: /no ads/ })).toHaveTextContent(/7,49 €/);
  });

  it("puts the selected product's name and price on Buy", async () => {
    await renderApp();
    await openUnlock();

    await pressRadio(/^Unlock all questions/);

    expect(getButton('Buy “Unlock all questions” for ¥600')).toBeEnabled();
  });

  it.each([
    '25 more illustrated lessons',
    '250 more explained questions',
    'The whole 3-term glossary',
    'One payment. No subscription.',
    /AI-written and model-checked.*no expert review/,
  ])('says %s', async (expectedText) => {
    await renderApp();

    await openUnlock();

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it('lists the three exam papers', async () => {
    await renderApp();

    await openUnlock();

    expect(screen.getAllByText(/^Paper [123]$/)).toHaveLength(3);
    expect(screen.getAllByText('100 unseen questions')).toHaveLength(3);
  });

  it('shows the lesson titles of the tapped chapter only, and none of their text', async () => {
    await renderApp();

    await openUnlock();

    expect(screen.getAllByText(/^Lesson 4-/)).toHaveLength(5);
    expect(screen.queryByText(/^Lesson [^4]-|^Introduction|^Paragraph/)).toBeNull();
  });

  it('shows a spinner for each price while the products load', async () => {
    const { billing } = await renderApp();
    billing.delayMs = 10_000;

    await openUnlock();

    expect(screen.getAllByLabelText('Loading')).toHaveLength(2);
    expect(screen.queryByText(/¥/)).toBeNull();
  });

  it.each([
    [true, 'Check your connection. Studying still works offline.'],
    [false, "The store isn't available on this device right now."],
  ])(
    'explains missing prices when isStoreUnreachable is %s',
    async (isStoreUnreachable, expectedMessage) => {
      const { billing } = await renderApp();
      jest.spyOn(billing, 'getProducts').mockResolvedValue({ status: 'error', isStoreUnreachable });

      await openUnlock();

      expect(screen.getByText("Prices didn't load")).toBeOnTheScreen();
      expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
    },
  );

  it('loads the prices with "Try again" once the store is reachable', async () => {
    const { billing } = await renderApp();
    billing.isOffline = true;
    await openUnlock();
    billing.isOffline = false;

    await pressButton('Try again');

    expect(getButton('Buy “All questions, no ads” for ¥900')).toBeOnTheScreen();
    expect(screen.queryByText("Prices didn't load")).toBeNull();
  });
});

describe('Unlock for an owner of unlock_all', () => {
  async function openUnlockAsOwner() {
    const device = await renderApp({ ownedProductId: 'unlock_all' });
    await pressButton('Settings');
    await pressButton('Remove ads');
    return device;
  }

  it('offers only the bundle', async () => {
    await openUnlockAsOwner();

    expect(screen.getAllByRole('radio')).toHaveLength(1);
    expect(screen.getByRole('radio', { name: /^All questions, no ads/ })).toBeChecked();
  });

  it('says that the bundle adds only ad removal, at its full price', async () => {
    await openUnlockAsOwner();

    expect(screen.getByText(/adds only ad removal, at its full price/)).toBeOnTheScreen();
    expect(getButton('Buy “All questions, no ads” for ¥900')).toBeOnTheScreen();
  });

  it('adds the bundle as a second Entitlement row', async () => {
    const device = await openUnlockAsOwner();

    await pressButton('Buy “All questions, no ads” for ¥900');

    expect(screen.getByRole('heading', { name: 'Thank you!' })).toBeOnTheScreen();
    expect(getStoredProductIds(device)).toEqual(['unlock_all', 'unlock_all_no_ads']);
  });
});

describe('Unlock for an owner of the bundle', () => {
  it('offers nothing', async () => {
    await renderApp({ ownedProductId: 'unlock_all_no_ads' });
    await pressButton('Settings');

    await pressButton(/^All questions, no ads/);

    expect(screen.getByRole('heading', { name: 'You have everything' })).toBeOnTheScreen();
    expect(screen.queryByRole('radio')).toBeNull();
    expect(queryButton(/^Buy/)).toBeNull();
  });
});
