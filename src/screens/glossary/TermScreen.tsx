import type { ReactElement } from 'react';

import { TermQuestionsRow } from './TermQuestionsRow';
import { LanguageScope, useContentLanguage } from '../../components/contentLanguage';
import { TermDetails, TermHeading } from '../../components/glossary/TermDetails';
import { LessonRow } from '../../components/lesson/LessonRow';
import { RowCard } from '../../components/primitives/Card';
import { Sheet } from '../../components/primitives/Sheet';
import { useTranslation } from '../../components/translation';
import { useFullBank, useUnlockedBank } from '../../state/hooks';
import type { ScreenProps } from '../navigation/routes';
import { useCloseScreen } from '../shared/useCloseScreen';
import { useLessonNavigation } from '../shared/useLessonNavigation';

export function TermScreen({ navigation, route }: ScreenProps<'Term'>): ReactElement | null {
  const { t } = useTranslation();
  const { explanationLanguage: language } = useContentLanguage();
  const closeScreen = useCloseScreen();
  const { replaceWithLesson } = useLessonNavigation();
  const bank = useUnlockedBank();
  const fullBank = useFullBank();
  const term = bank.termsById.get(route.params.termId);
  if (!term) return null;
  const lesson = fullBank.sectionsById.get(term.sectionId)?.lesson;
  const unlockedSection = bank.sectionsById.get(term.sectionId)?.section;
  const questions = bank.questions.filter(({ terms }) => terms.includes(term));
  const listedIds = questions.map(({ id }) => id);
  const [questionId] = listedIds;

  return (
    <Sheet
      label={term.text}
      header={
        <LanguageScope language={language}>
          <TermHeading term={term} language={language} />
        </LanguageScope>
      }
      onClose={closeScreen}
    >
      <LanguageScope language={language}>
        <TermDetails term={term} language={language} />
      </LanguageScope>
      <RowCard>
        {lesson && (
          <LessonRow
            lesson={lesson}
            isLocked={!unlockedSection}
            caption={t('lesson.titleCaption', { title: unlockedSection?.title[language] })}
            onPress={() => replaceWithLesson(lesson.id, term.sectionId)}
          />
        )}
        {questionId !== undefined && (
          <TermQuestionsRow
            questions={questions}
            onPress={() => navigation.replace('Question', { questionId, listedIds })}
          />
        )}
      </RowCard>
    </Sheet>
  );
}
