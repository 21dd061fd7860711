import { screen } from '@testing-library/react-native';

import { createFixedContent } from '../support/fixedContent';
import { getButton, pressButton, pressRadio } from '../support/interactions';
import { createLocalizedText, isTextMasked } from '../support/lessons';
import { renderApp } from '../support/renderApp';
import { getHeading } from '../support/studyLoop';
import { getTestBank } from '../support/testContent';
import type { DeviceOptions } from '../support/testDevice';
import { getTextContent } from '../support/textContent';

async function renderGlossary(options: DeviceOptions = { ownedProductId: 'unlock_all' }) {
  await renderApp(options);
  await pressButton(/^(Glossary|用語集)$/);
}

function getListedTermIds() {
  const termIdsByDefinition = new Map(
    getTestBank().terms.flatMap(({ id, definition }) => [
      [definition.en, id],
      [definition.ja, id],
    ]),
  );
  return screen
    .getAllByText(/./)
    .flatMap((element) => termIdsByDefinition.get(getTextContent(element)) ?? []);
}

describe('the glossary', () => {
  it('is in alphabetical order in English', async () => {
    await renderGlossary();

    expect(getListedTermIds()).toEqual(['hakko', 'koji', 'miso']);
    expect(getHeading('F')).toBeOnTheScreen();
  });

  it('is in kana order in Japanese', async () => {
    await renderGlossary({ ownedProductId: 'unlock_all', languageCode: 'ja' });

    expect(getListedTermIds()).toEqual(['koji', 'hakko', 'miso']);
    expect(getHeading('か')).toBeOnTheScreen();
  });

  it('filters by initial', async () => {
    await renderGlossary();

    await pressRadio('K');

    expect(getListedTermIds()).toEqual(['koji']);
  });

  it('filters by chapter, and clears the initial', async () => {
    await renderGlossary();
    await pressRadio('K');

    await pressRadio('Fermentation basics');

    expect(getListedTermIds()).toEqual(['hakko', 'koji']);
  });

  it('counts the locked terms without showing them, and leads to Unlock', async () => {
    await renderGlossary({});
    expect(getListedTermIds()).toEqual(['hakko', 'koji']);

    await pressButton('Unlock 1 more term');

    expect(getButton(/^Restore/)).toBeOnTheScreen();
  });

  it('says so when all terms of a chapter are locked', async () => {
    await renderGlossary({});

    await pressRadio('Fermented food guide');

    expect(screen.getByText("This chapter's terms open when you unlock it.")).toBeOnTheScreen();
  });

  it('reveals only the tapped name in "Test myself"', async () => {
    await renderGlossary();
    await pressButton('Test myself');

    await pressButton('(blank), Grain grown with mold.');

    expect(screen.getByText('Koji')).toBeOnTheScreen();
    expect(screen.queryByText('Miso')).toBeNull();
  });

  it('opens a revealed term in "Test myself"', async () => {
    await renderGlossary();
    await pressButton('Test myself');
    await pressButton('(blank), Grain grown with mold.');

    await pressButton('Koji, Grain grown with mold.');

    expect(getHeading('麹')).toBeOnTheScreen();
  });

  it('hides a name inside its own definition in "Test myself"', async () => {
    const content = createFixedContent();
    const definition = createLocalizedText('Grain with koji mold, which makes kojic acid.');
    content.glossary[1] = { ...getTestBank().termsById.get('koji'), definition };
    await renderApp({ services: { content } });
    await pressButton('Glossary');

    await pressButton('Test myself');

    expect(
      getButton('(blank), Grain with (blank) mold, which makes kojic acid.'),
    ).toBeOnTheScreen();
    expect(isTextMasked('koji')).toBe(true);
  });
});
