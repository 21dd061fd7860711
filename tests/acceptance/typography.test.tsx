import { render, screen } from '@testing-library/react-native';
import type { ReactElement } from 'react';
import { I18nextProvider } from 'react-i18next';

import { PressGuardContext } from '../../src/components/primitives/pressGuardContext';
import { Text } from '../../src/components/primitives/Text';
import { TextField } from '../../src/components/primitives/TextField';
import { ThemeProvider, TypographyProvider } from '../../src/components/theme/theme';
import { typographyByLanguage } from '../../src/components/theme/typography';
import { TranslationProvider } from '../../src/components/translation';
import { createI18n } from '../../src/state/i18n';
import type { Language } from '../../src/utils/language';
import { createPressGuard } from '../../src/utils/pressGuard';

function renderInLanguage(language: Language, element: ReactElement) {
  render(
    <I18nextProvider i18n={createI18n(language)}>
      <TranslationProvider>
        <ThemeProvider>
          <PressGuardContext value={createPressGuard(Date.now)}>{element}</PressGuardContext>
        </ThemeProvider>
      </TranslationProvider>
    </I18nextProvider>,
  );
}

describe('the English interface', () => {
  it.each([
    ['heading', 'ZenMaruGothic_700Bold'],
    ['body', 'ZenKakuGothicNew_500Medium'],
    ['caption', 'ZenKakuGothicNew_500Medium'],
    ['bodyStrong', 'ZenKakuGothicNew_700Bold'],
  ] as const)('sets a Japanese run of a %s in %s', (variant, fontFamily) => {
    renderInLanguage('en', <Text variant={variant}>Tamari 溜まり醤油 is thick</Text>);

    expect(screen.getByText('溜まり醤油')).toHaveStyle({ fontFamily });
    expect(screen.getByText('Tamari 溜まり醤油 is thick')).toHaveStyle(
      typographyByLanguage.en[variant],
    );
  });

  it('finds a Japanese run among several children', () => {
    renderInLanguage(
      'en',
      <Text>
        麹<Text>koji</Text>
      </Text>,
    );

    expect(screen.getByText('麹')).toHaveStyle({ fontFamily: 'ZenKakuGothicNew_500Medium' });
  });

  it("gives an input a Japanese font, whatever the caller's style", () => {
    renderInLanguage(
      'en',
      <TextField
        aria-label="Memo"
        initialText=""
        onChangeText={jest.fn()}
        style={typographyByLanguage.en.body}
      />,
    );

    expect(screen.getByLabelText('Memo')).toHaveStyle({ fontFamily: 'ZenKakuGothicNew_500Medium' });
  });
});

describe('the Japanese interface', () => {
  it.each(['8/10', '85%', '¥1,200', 12])('sets the figure %s in Fraunces', (figure) => {
    renderInLanguage('ja', <Text variant="title">{figure}</Text>);

    expect(screen.getByText(String(figure))).toHaveStyle({ fontFamily: 'Fraunces_600SemiBold' });
  });

  it("keeps the digits of a sentence in the sentence's font", () => {
    renderInLanguage('ja', <Text variant="title">5種類の醤油</Text>);

    expect(screen.getByText(/5/)).toHaveStyle({ fontFamily: 'ZenMaruGothic_700Bold' });
  });
});

describe('TypographyProvider', () => {
  it.each([
    ['ja', 'en'],
    ['en', 'ja'],
  ] as const)('applies the %s typography under the %s interface', (language, interfaceLanguage) => {
    renderInLanguage(
      interfaceLanguage,
      <TypographyProvider language={language}>
        <Text variant="heading">pH</Text>
      </TypographyProvider>,
    );

    expect(screen.getByText('pH')).toHaveStyle(typographyByLanguage[language].heading);
  });
});
