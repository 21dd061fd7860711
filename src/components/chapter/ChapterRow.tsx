import type { ReactElement } from 'react';

import type { Chapter } from '../../utils/content/bank';
import type { MasteryCounts } from '../../utils/study/mastery';
import { ChapterArt } from '../illustrations/ChapterArt';
import { MasteryLine } from '../mastery/MasteryLine';
import { Icon } from '../primitives/Icon';
import { ListRow } from '../primitives/ListRow';
import { Text } from '../primitives/Text';
import { useTheme } from '../theme/theme';
import { useTranslation } from '../translation';

type ChapterRowProps = {
  chapter: Chapter;
  counts: MasteryCounts;
  /** Adds a line that says what the chapter holds. */
  lessonCount?: number;
  isLocked?: boolean;
  onPress: () => void;
};

export function ChapterRow({
  chapter,
  counts,
  lessonCount,
  isLocked = false,
  onPress,
}: ChapterRowProps): ReactElement {
  const { t, language } = useTranslation();
  const { isCompact } = useTheme();
  const art = <ChapterArt chapterId={chapter.id} size={isCompact ? 44 : 56} />;
  const heading = (
    <>
      <Text variant="bodyStrong">{chapter.title[language]}</Text>
      {lessonCount !== undefined && (
        <Text variant="caption" color="textMuted">
          {t('chapter.summary', { lessonCount, totalCount: counts.totalCount })}
        </Text>
      )}
    </>
  );

  if (isLocked) {
    return (
      <ListRow
        aria-label={t('chapter.lockedLabel', { title: chapter.title[language] })}
        leading={art}
        trailing={<Icon name="lock-closed" color="textMuted" size={18} />}
        onPress={onPress}
      >
        {heading}
      </ListRow>
    );
  }

  return (
    <ListRow
      hasChevron
      aria-label={t('chapter.progressLabel', { title: chapter.title[language], ...counts })}
      leading={art}
      onPress={onPress}
    >
      {heading}
      <MasteryLine counts={counts} />
    </ListRow>
  );
}
