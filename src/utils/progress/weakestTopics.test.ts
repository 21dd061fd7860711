import { findWeakestTopics } from './weakestTopics';
import { createStudySnapshot, freeBank, fullBank } from '../../../tests/support/fixedBank';
import { createFixedContent, listIdRange } from '../../../tests/support/fixedContent';
import { createHistory } from '../../../tests/support/testData';
import { loadBank } from '../../state/bank';
import { indexByQuestionId } from '../study/questionMap';

function findTopics(weakIds: string[], bank = fullBank) {
  const histories = indexByQuestionId(
    weakIds.map((id) => createHistory(id, { remainingCorrectDayCount: 2 })),
  );
  return findWeakestTopics(createStudySnapshot([], { bank, histories }));
}

describe('findWeakestTopics', () => {
  it('lists the three with the highest share weak, highest first', () => {
    // Moves a question, so that topic-2-1 has 9.
    const bank = loadBank(createFixedContent({ 'c2-010': { topic: 'topic-2-2' } }));
    const weakIds = ['c1-001', 'c2-001', ...listIdRange(3, 1, 2), ...listIdRange(4, 1, 5)];

    expect(findTopics(weakIds, bank)).toMatchObject([
      { topic: { id: 'topic-4-1' }, weakCount: 5, totalCount: 10 },
      { topic: { id: 'topic-3-1' }, weakCount: 2, totalCount: 10 },
      { topic: { id: 'topic-2-1' }, weakCount: 1, totalCount: 9 },
    ]);
  });

  it('offers the lesson that teaches the most of the weak questions', () => {
    const sectionId = 'section-1-2-1';
    const bank = loadBank(createFixedContent({ 'c1-002': { sectionId }, 'c1-003': { sectionId } }));

    expect(findTopics(listIdRange(1, 1, 3), bank)).toMatchObject([
      { lesson: { id: 'lesson-1-2' } },
    ]);
  });

  it('omits a locked topic', () => {
    expect(findTopics(['c2-001'], freeBank)).toEqual([]);
  });
});
