import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { HighlightedText } from './HighlightedText';
import { stripMarkup } from '../../utils/content/markup';
import {
  createExcerpt,
  type SearchField,
  type SearchResult,
} from '../../utils/contentSearch/questionSearch';
import { Icon, type IconName } from '../primitives/Icon';
import { QuestionRow } from '../question/QuestionRow';
import { useTranslation } from '../translation';

/** About two lines. */
const EXCERPT_LENGTH_BY_LANGUAGE = { en: 72, ja: 36 };

const ICON_BY_FIELD_TYPE: Record<SearchField['type'], IconName> = {
  stem: 'help-circle-outline',
  memo: 'create-outline',
  term: 'language-outline',
  choice: 'list-outline',
  explanation: 'book-outline',
};

type SearchResultRowProps = {
  result: SearchResult;
  onPress: (questionId: string) => void;
};

export function SearchResultRow({
  result: { question, words, detailField },
  onPress,
}: SearchResultRowProps): ReactElement {
  const { language } = useTranslation();
  const excerptLength = EXCERPT_LENGTH_BY_LANGUAGE[language];
  return (
    <QuestionRow
      question={question}
      stem={<HighlightedText text={stripMarkup(question[language].stem)} words={words} />}
      onPress={onPress}
    >
      {detailField && (
        <View style={styles.detail}>
          <Icon name={ICON_BY_FIELD_TYPE[detailField.type]} color="textMuted" size={16} />
          <HighlightedText
            isCaption
            text={createExcerpt(detailField.text, words, excerptLength)}
            words={words}
          />
        </View>
      )}
    </QuestionRow>
  );
}

const styles = StyleSheet.create({ detail: { flexDirection: 'row', gap: 6 } });
