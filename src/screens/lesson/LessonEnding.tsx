import type { ReactElement } from 'react';
import { View } from 'react-native';

import { LessonRow } from '../../components/lesson/LessonRow';
import { RowCard } from '../../components/primitives/Card';
import { Disclosure } from '../../components/primitives/Disclosure';
import { SectionHeader } from '../../components/primitives/SectionHeader';
import { Text } from '../../components/primitives/Text';
import { QuestionRow } from '../../components/question/QuestionRow';
import { useTranslation } from '../../components/translation';
import { useFullBank, useUnlockedBank } from '../../state/hooks';
import {
  findLesson,
  findNextLesson,
  getLessonQuestions,
  type Lesson,
} from '../../utils/content/lesson';
import type { Language } from '../../utils/language';
import { ReportProblemButton } from '../shared/ReportProblemButton';
import { SourceLinks } from '../shared/SourceLinks';
import { useLessonNavigation } from '../shared/useLessonNavigation';
import { useOpenQuestion } from '../shared/useOpenQuestion';

/** The lesson's sources, its practice questions and the next lesson. */
export function LessonEnding({
  lesson,
  language,
}: {
  lesson: Lesson;
  language: Language;
}): ReactElement {
  const { t } = useTranslation();
  const { replaceWithLesson } = useLessonNavigation();
  const bank = useUnlockedBank();
  const questions = getLessonQuestions(bank, lesson.id);
  const openQuestion = useOpenQuestion(questions);
  const nextLesson = findNextLesson(useFullBank(), lesson.id);

  return (
    <>
      <Disclosure title={t('lesson.sources')}>
        <Text variant="caption" color="textMuted">
          {t('lesson.sourcesNote')}
        </Text>
        {lesson.sections.map(({ id, title, sourceUrls }) => (
          <View key={id}>
            <Text variant="bodyStrong">{title[language]}</Text>
            <SourceLinks urls={sourceUrls} />
          </View>
        ))}
      </Disclosure>
      <ReportProblemButton contentType="lesson" contentId={lesson.id} />
      {questions.length > 0 && (
        <>
          <SectionHeader
            title={t('lesson.questions')}
            detail={t('lesson.questionCount', { count: questions.length })}
          />
          <RowCard>
            {questions.map((question) => (
              <QuestionRow
                key={question.id}
                question={question}
                tag={false}
                onPress={openQuestion}
              />
            ))}
          </RowCard>
        </>
      )}
      {nextLesson && (
        <>
          <SectionHeader title={t('lesson.next')} />
          <RowCard>
            <LessonRow
              lesson={nextLesson}
              isLocked={!findLesson(bank, nextLesson.id)}
              onPress={() => replaceWithLesson(nextLesson.id)}
            />
          </RowCard>
        </>
      )}
    </>
  );
}
