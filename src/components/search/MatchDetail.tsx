import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { HighlightedText } from './HighlightedText';
import { createExcerpt, findDetailField } from '../../utils/contentSearch/excerpt';
import type { SearchEntry, SearchField } from '../../utils/contentSearch/searchEntry';
import { listQuerySpellings, type SearchQuery } from '../../utils/contentSearch/searchQuery';
import { useContentLanguage } from '../contentLanguage';
import { Icon, type IconName } from '../primitives/Icon';
import { Text } from '../primitives/Text';
import { spacing, type ColorName } from '../theme/tokens';
import { useTranslation } from '../translation';

/** About two lines. */
const EXCERPT_LENGTH_BY_LANGUAGE = { en: 56, ja: 29 };

type LabeledFieldType = Exclude<SearchField['type'], 'prose'>;

const LABEL_STYLE_BY_FIELD_TYPE: Record<LabeledFieldType, { icon: IconName; color: ColorName }> = {
  origin: { icon: 'location-outline', color: 'textMuted' },
  ingredients: { icon: 'leaf-outline', color: 'textMuted' },
  microbes: { icon: 'flask-outline', color: 'textMuted' },
  answer: { icon: 'checkmark-circle', color: 'success' },
  explanation: { icon: 'book-outline', color: 'textMuted' },
  term: { icon: 'language-outline', color: 'textMuted' },
  wrongChoice: { icon: 'close-circle', color: 'danger' },
  wrongChoiceNote: { icon: 'close-circle', color: 'danger' },
  memo: { icon: 'create-outline', color: 'textMuted' },
};

type MatchDetailProps = { entry: SearchEntry; query: SearchQuery };

/** An excerpt of the matching field, labelled so that a wrong choice is not taken for the answer. */
export function MatchDetail({ entry, query }: MatchDetailProps): ReactElement | null {
  const { t } = useTranslation();
  const { contentLanguage, explanationLanguage } = useContentLanguage();
  const field = findDetailField(entry, query, contentLanguage);
  if (!field) return null;

  const text = createExcerpt(
    field.text,
    listQuerySpellings(query),
    EXCERPT_LENGTH_BY_LANGUAGE[explanationLanguage],
  );
  const excerpt = <HighlightedText variant="caption" text={text} query={query} />;
  if (field.type === 'prose') return excerpt;

  const { icon, color } = LABEL_STYLE_BY_FIELD_TYPE[field.type];
  return (
    <View style={styles.detail}>
      <View style={styles.label}>
        <Icon name={icon} color={color} size={15} />
        <Text variant="captionStrong" color={color} style={styles.labelText}>
          {t(`search.fields.${field.type}`)}
        </Text>
      </View>
      {excerpt}
    </View>
  );
}

const styles = StyleSheet.create({
  detail: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
  label: { flexDirection: 'row', flexShrink: 1, alignItems: 'center', gap: spacing.xs },
  labelText: { flexShrink: 1 },
});
