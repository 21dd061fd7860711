import { openStores } from './headlessApp';
import { readFixture } from './readFixture';
import { bundledContent } from '../../src/state/services/bundledContent';
import { getTestBank, setTestContent } from '../support/testContent';
import { createTestDevice } from '../support/testDevice';

/** The topic ids of version 1, in study order. */
const TOPIC_IDS_V1 = [
  'What fermentation is',
  'Microbe types and roles',
  'Fermentation versus spoilage',
  'Mechanisms',
  'Main fermentation types',
  'Miso and soy sauce',
  'Vinegar and mirin',
  'Sake, shochu and awamori',
  'Natto, tofu and tempeh',
  'Pickles and kimchi',
  'Cheese, yogurt and butter',
  'Hokkaido and Tohoku',
  'Kanto and Chubu',
  'Kinki, Chugoku and Shikoku',
  'Kyushu and Okinawa',
  'East Asia',
  'Southeast Asia',
  'Europe and the Americas',
  'The Middle East and Africa',
  'Japan',
  'The world',
  'Culture, religion and industry',
  'Modern science',
  'The gut environment',
  'Health effects',
  'Probiotics and prebiotics',
  'Nutrient changes',
];

setTestContent(bundledContent);

const topics = getTestBank().chapters.flatMap((chapter) => chapter.topics);

describe('a topic set in a version 1 database', () => {
  it.each(TOPIC_IDS_V1)('opens as a set of the same topic: %s', async (topicId) => {
    const { id: expectedId, chapterId } = topics[TOPIC_IDS_V1.indexOf(topicId)]!;
    const databaseBytes = readFixture('database-v1.db');
    const device = await createTestDevice({ databaseBytes });
    device.database.sqlite.run('UPDATE StudySet SET source = ?', [
      JSON.stringify({ type: 'topic', chapterId, topicId }),
    ]);

    const stores = await openStores(device);

    expect(stores.studySet.getState().studySet).toMatchObject({
      source: { type: 'topic', chapterId, topicId: expectedId },
      questionIds: ['c1-002', 'c1-001', 'c1-044'],
    });
  });
});
