import type { ReactElement } from 'react';

import { LessonArt } from './LessonArt';
import { calculateReadingMinutes, type Lesson } from '../../utils/content/lesson';
import { useContentLanguage } from '../contentLanguage';
import { Icon } from '../primitives/Icon';
import { ListRow } from '../primitives/ListRow';
import { Text } from '../primitives/Text';
import { useTranslation } from '../translation';

type LessonRowProps = {
  lesson: Lesson;
  /** By default the lesson's title. */
  title?: string;
  /** By default the reading time. A locked row says what unlocks it instead. */
  caption?: string;
  isLocked?: boolean;
  onPress?: () => void;
};

export function LessonRow({
  lesson,
  title,
  caption,
  isLocked = false,
  onPress,
}: LessonRowProps): ReactElement {
  const { t } = useTranslation();
  const { explanationLanguage: language } = useContentLanguage();
  const rowTitle = title ?? lesson.title[language];
  return (
    <ListRow
      aria-label={isLocked ? t('chapter.lockedLabel', { title: rowTitle }) : undefined}
      leading={<LessonArt lesson={lesson} size={44} />}
      trailing={isLocked && <Icon name="lock-closed" color="textMuted" size={18} />}
      hasChevron={!isLocked && onPress !== undefined}
      onPress={onPress}
    >
      <Text variant="bodyStrong">{rowTitle}</Text>
      <Text variant="caption" color="textMuted">
        {isLocked
          ? t('lesson.lockedCaption', { chapterId: lesson.topic.chapterId })
          : (caption ??
            t('lesson.rowCaption', { count: calculateReadingMinutes(lesson, language) }))}
      </Text>
    </ListRow>
  );
}
