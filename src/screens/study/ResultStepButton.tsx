import { CommonActions } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { useContentLanguage } from '../../components/contentLanguage';
import { Button } from '../../components/primitives/Button';
import { useTranslation } from '../../components/translation';
import type { ResultStep } from '../../utils/study/resultStep';
import { useStackNavigation, type RouteParams } from '../navigation/routes';
import { useStudyNavigation } from '../shared/useStudyNavigation';

type ResultStepButtonProps = { step: ResultStep; isOptional: boolean };

export function ResultStepButton({ step, isOptional }: ResultStepButtonProps): ReactElement {
  const { label, onPress } = useStepAction(step);
  return <Button variant={isOptional ? 'secondary' : 'primary'} label={label} onPress={onPress} />;
}

function useStepAction(step: ResultStep): { label: string; onPress: () => void } {
  const { t, language } = useTranslation();
  const { explanationLanguage } = useContentLanguage();
  const { startSet } = useStudyNavigation();
  const navigation = useStackNavigation();

  /** Also removes an earlier screen called `name` and those above it, so the stack does not grow. */
  function replaceResult<Name extends keyof RouteParams>(
    name: Name,
    params: RouteParams[Name],
  ): void {
    const { routes } = navigation.getState();
    const replacedIndex = routes.findIndex(
      (route, routeIndex) => route.name === name || routeIndex === routes.length - 1,
    );
    const keptRoutes = routes
      .slice(0, replacedIndex)
      .map((route) => ({ key: route.key, name: route.name, params: route.params }));
    navigation.dispatch(
      CommonActions.reset({ index: replacedIndex, routes: [...keptRoutes, { name, params }] }),
    );
  }

  switch (step.type) {
    case 'set':
      return {
        label: t(`resultStep.${step.source.type}`, { count: step.questionCount }),
        onPress: () => startSet({ source: step.source, maxQuestionCount: step.questionCount }),
      };
    case 'chapter':
      return {
        label: t('resultStep.titled', { title: step.chapter.title[language] }),
        onPress: () => replaceResult('Chapter', { chapterId: step.chapter.id }),
      };
    case 'topic':
      return {
        label: t('resultStep.titled', { title: step.topic.title[language] }),
        onPress: () =>
          replaceResult('Topic', { chapterId: step.topic.chapterId, topicId: step.topic.id }),
      };
    case 'lesson':
      return {
        label: t('resultStep.titled', { title: step.lesson.title[explanationLanguage] }),
        onPress: () => replaceResult('Lesson', { lessonId: step.lesson.id }),
      };
    case 'unlock':
      return {
        label: t('resultStep.unlock', { title: step.chapter.title[language] }),
        onPress: () => navigation.navigate('Unlock', { chapterId: step.chapter.id }),
      };
    case 'exam':
      return {
        label: t('resultStep.titled', { title: t('exam.title') }),
        onPress: () => replaceResult('ExamSetup', undefined),
      };
  }
}
