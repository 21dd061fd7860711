import { englishMessages } from '../../src/state/messages/englishMessages';
import { japaneseMessages } from '../../src/state/messages/japaneseMessages';

type Message = [key: string, text: string];

/** Lists the strings of a locale file under dotted keys, such as `home.reviewsDue_one`. */
function listMessages(node: object, keyPrefix = ''): Message[] {
  return Object.entries(node).flatMap(([name, value]): Message[] =>
    typeof value === 'string'
      ? [[keyPrefix + name, value]]
      : listMessages(value, `${keyPrefix}${name}.`),
  );
}

function listKeys(messages: Message[], suffix = '') {
  return messages.flatMap(([key]) => (key.endsWith(suffix) ? key : [])).sort();
}

function listPlaceholders(text: string) {
  return [...new Set(text.match(/{{.*?}}/g))].sort();
}

function getPlaceholdersByKey(messages: Message[]) {
  return Object.fromEntries(messages.map(([key, text]) => [key, listPlaceholders(text)]));
}

const englishEntries = listMessages(englishMessages);
const japaneseEntries = listMessages(japaneseMessages);
/** Japanese has one plural category, `other`. */
const translatableMessages = englishEntries.filter(([key]) => !key.endsWith('_one'));

describe('the locale files', () => {
  it('have the same keys, except that Japanese has no _one forms', () => {
    expect(listKeys(japaneseEntries)).toEqual(listKeys(translatableMessages));
  });

  it('have the same placeholders under each key', () => {
    const expectedPlaceholders = getPlaceholdersByKey(translatableMessages);

    expect(getPlaceholdersByKey(japaneseEntries)).toEqual(expectedPlaceholders);
  });

  it('have no blank text', () => {
    const messages = [...englishEntries, ...japaneseEntries];

    expect(messages.filter(([, text]) => text.trim() === '')).toEqual([]);
  });
});

describe('the English plural forms', () => {
  const singularKeys = listKeys(englishEntries, '_one');
  const getPluralKey = (singularKey: string) => singularKey.replace(/_one$/, '_other');

  it('come in pairs of _one and _other', () => {
    expect(singularKeys.map(getPluralKey)).toEqual(listKeys(englishEntries, '_other'));
  });

  it('have the same placeholders in a pair, apart from count', () => {
    const placeholdersByKey = getPlaceholdersByKey(
      englishEntries.map(([key, text]) => [key, text.replaceAll('{{count}}', '')]),
    );

    const faultyKeys = singularKeys.filter(
      (key) => placeholdersByKey[key]?.join() !== placeholdersByKey[getPluralKey(key)]?.join(),
    );

    expect(faultyKeys).toEqual([]);
  });
});
