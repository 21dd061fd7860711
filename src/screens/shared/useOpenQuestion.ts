import type { Question } from '../../utils/content/bank';
import { useStackNavigation } from '../navigation/routes';

/** Returns a function that opens Question View, which then steps through `listedQuestions`. */
export function useOpenQuestion(
  listedQuestions: readonly Question[],
): (questionId: string) => void {
  const navigation = useStackNavigation();
  return (questionId) =>
    navigation.navigate('Question', { questionId, listedIds: listedQuestions.map(({ id }) => id) });
}
