import type { ReactElement } from 'react';
import { View } from 'react-native';

import { getChoiceText, type Question } from '../../utils/content/bank';
import { LanguageScope, useContentLanguage } from '../contentLanguage';
import { Text } from '../primitives/Text';

type ChoiceNoteProps = { question: Question; choiceIndex: number };

/** Renders nothing for the correct choice, which has no note. */
export function ChoiceNote({ question, choiceIndex }: ChoiceNoteProps): ReactElement | null {
  const { questionLanguage, explanationLanguage } = useContentLanguage();
  const note = question[explanationLanguage].choiceNotes[choiceIndex];
  if (!note) return null;
  return (
    <View>
      <LanguageScope language={questionLanguage}>
        <Text variant="bodyStrong">{getChoiceText(question[questionLanguage], choiceIndex)}</Text>
      </LanguageScope>
      <LanguageScope language={explanationLanguage}>
        <Text color="textMuted">{note}</Text>
      </LanguageScope>
    </View>
  );
}
