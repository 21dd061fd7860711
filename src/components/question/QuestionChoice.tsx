import type { ComponentProps, ReactElement } from 'react';

import { ChoiceButton } from './ChoiceButton';
import { getChoiceText, type Question } from '../../utils/content/bank';
import { getOtherLanguage } from '../../utils/language';
import { LanguageScope, useContentLanguage } from '../contentLanguage';
import { Text } from '../primitives/Text';

type QuestionChoiceProps = Omit<
  ComponentProps<typeof ChoiceButton>,
  'text' | 'translation' | 'note'
> & {
  question: Question;
  /** The index in the bank. */
  choiceIndex: number;
};

/** A choice in the content language. Once the answer is shown, it has its translation and note. */
export function QuestionChoice({
  question,
  choiceIndex,
  ...buttonProps
}: QuestionChoiceProps): ReactElement {
  const { questionLanguage, explanationLanguage } = useContentLanguage();
  const isRevealed = buttonProps.status !== 'idle' && buttonProps.status !== 'selected';
  const translationLanguage = getOtherLanguage(questionLanguage);
  const text = getChoiceText(question[questionLanguage], choiceIndex);
  const translation = getChoiceText(question[translationLanguage], choiceIndex);
  const hasTranslation = isRevealed && explanationLanguage === 'en' && translation !== text;
  const note = isRevealed && question[explanationLanguage].choiceNotes[choiceIndex];
  return (
    <LanguageScope language={questionLanguage}>
      <ChoiceButton
        {...buttonProps}
        text={text}
        translation={
          hasTranslation && (
            <LanguageScope language={translationLanguage}>
              <Text variant="caption" color="textMuted">
                {translation}
              </Text>
            </LanguageScope>
          )
        }
        note={
          note && (
            <LanguageScope language={explanationLanguage}>
              <Text variant="caption">{note}</Text>
            </LanguageScope>
          )
        }
      />
    </LanguageScope>
  );
}
