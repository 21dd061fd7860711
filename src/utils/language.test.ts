import { resolveLanguage } from './language';

describe('resolveLanguage', () => {
  it.each(['en', 'ja'])('follows the device language %s', (languageCode) => {
    expect(resolveLanguage('system', languageCode)).toBe(languageCode);
  });

  it.each(['fr', 'zh', null])(
    'falls back to English for the device language %s',
    (languageCode) => {
      expect(resolveLanguage('system', languageCode)).toBe('en');
    },
  );

  it.each([
    ['en', 'ja'],
    ['ja', 'en'],
  ] as const)('prefers the setting %s to the device language %s', (setting, languageCode) => {
    expect(resolveLanguage(setting, languageCode)).toBe(setting);
  });
});
