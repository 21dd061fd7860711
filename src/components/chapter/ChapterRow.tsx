import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { Chapter } from '../../utils/content/bank';
import { calculateRatio } from '../../utils/math';
import type { QuestionCounts } from '../../utils/study/reviewState';
import { ChapterArt } from '../illustrations/ChapterArt';
import { Chip } from '../primitives/Chip';
import { Icon } from '../primitives/Icon';
import { LabeledProgressBar } from '../primitives/LabeledProgressBar';
import { ListRow } from '../primitives/ListRow';
import { Text } from '../primitives/Text';
import { useTheme } from '../theme/theme';
import { useTranslation } from '../translation';

type ChapterRowProps = {
  chapter: Chapter;
  counts: QuestionCounts;
  isLocked?: boolean;
  onPress: () => void;
};

export function ChapterRow({
  chapter,
  counts,
  isLocked = false,
  onPress,
}: ChapterRowProps): ReactElement {
  const { t, language } = useTranslation();
  const { isCompact } = useTheme();
  const { totalCount, seenCount, dueCount } = counts;
  const art = <ChapterArt chapterId={chapter.id} size={isCompact ? 44 : 56} />;
  const title = <Text variant="bodyStrong">{chapter.title[language]}</Text>;

  if (isLocked) {
    return (
      <ListRow
        aria-label={t('chapter.lockedLabel', { title: chapter.title[language] })}
        leading={art}
        trailing={<Icon name="lock-closed" color="textMuted" size={18} />}
        onPress={onPress}
      >
        {title}
        <Text variant="caption" color="textMuted">
          {t('chapter.summary', { chapterId: chapter.id, totalCount })}
        </Text>
      </ListRow>
    );
  }

  const dueChip = dueCount > 0 && (
    <View>
      <Chip
        label={t('chapter.dueChip', { dueCount })}
        background="accentMuted"
        foreground="accentText"
      />
    </View>
  );
  return (
    <ListRow
      aria-label={t('chapter.progressLabel', { title: chapter.title[language], ...counts })}
      leading={art}
      trailing={!isCompact && dueChip}
      hasChevron={isCompact || dueCount === 0}
      onPress={onPress}
    >
      {title}
      <LabeledProgressBar
        ratio={calculateRatio(seenCount, totalCount)}
        label={`${seenCount}/${totalCount}`}
      />
      {isCompact && dueChip}
    </ListRow>
  );
}
