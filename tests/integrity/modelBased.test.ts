import * as fc from 'fast-check';

import * as commands from './modelCommands';
import { assertInvariants } from './modelInvariants';
import { INITIAL_TIME_ZONE, StudyModel } from './StudyModel';
import { PRODUCT_IDS } from '../../src/utils/entitlements';
import { EXAM_TYPES } from '../../src/utils/exam/mockExam';
import type { StudySource } from '../../src/utils/study/studySource';
import { getQuestion } from '../support/testContent';
import { createTestDevice } from '../support/testDevice';

type Command = fc.AsyncCommand<StudyModel, commands.RunningApp>;

const RUN_COUNT = 15;
const MASTERY_RUN_COUNT = 5;
const MAX_COMMAND_COUNT = 100;
/** Two days before daylight saving time ends in New York. */
const START_TIME = '2027-11-05T09:20';

/** The runs must reach each of these, or the invariants hold vacuously. */
const EXPECTED_COVERAGE = [
  'answer to a paid question',
  'answer with a streak over 1',
  'day change that adds due reviews',
  'exam submission',
  'import of locked progress',
  'purchase that unlocks earlier progress',
  'restart with an unfinished set',
  'revocation event in a paid set',
  'round trip with answers',
  'silent revocation in a paid set',
  'time zone change to an earlier day',
];

const EXPECTED_MASTERY_COVERAGE = ['mastery: cleared', 'mastery: missed', 'mastery: stale'];

const coveredCases = new Set<string>();

const outcomesArbitrary = fc.array(fc.boolean(), { minLength: 1, maxLength: 6 });
const sourceArbitrary = fc.constantFrom<StudySource>(
  { type: 'new', chapterId: 1 },
  { type: 'new', chapterId: 2 },
  { type: 'chapter', chapterId: 1 },
  { type: 'chapter', chapterId: 2 },
  { type: 'topic', chapterId: 2, topicId: getQuestion('c2-001').topic.id },
  { type: 'review' },
  { type: 'review', chapterId: 2 },
  { type: 'random', chapterIds: [1, 2, 3, 4, 5, 6], setSize: 10 },
  { type: 'bookmarks' },
  { type: 'weak' },
);
const timeZoneArbitrary = fc.constantFrom(
  'Asia/Tokyo',
  'America/New_York',
  'Pacific/Kiritimati',
  'Pacific/Pago_Pago',
);

/** Generates calls of `runCommand`, each followed by a check of every invariant. */
function createCommandArbitrary<Arguments extends unknown[]>(
  runCommand: (context: commands.CommandContext, ...commandArguments: Arguments) => Promise<void>,
  ...argumentArbitraries: { [Index in keyof Arguments]: fc.Arbitrary<Arguments[Index]> }
): fc.Arbitrary<Command> {
  return fc.tuple<Arguments>(...argumentArbitraries).map((commandArguments) => ({
    check: () => true,
    async run(model, app) {
      const recordCoverage = (caseName: string) => coveredCases.add(caseName);
      await runCommand({ model, app, recordCoverage }, ...commandArguments);
      await assertInvariants(model, app);
      for (const { cause } of model.listMasteryCases()) recordCoverage(`mastery: ${cause}`);
    },
    toString: () => `${runCommand.name}${JSON.stringify(commandArguments)}`,
  }));
}

const studyCommandArbitrary = fc.oneof(
  createCommandArbitrary(commands.answerQuestions, outcomesArbitrary),
  createCommandArbitrary(commands.startMockExam, fc.constantFrom(...EXAM_TYPES), outcomesArbitrary),
  createCommandArbitrary(commands.submitMockExam),
  createCommandArbitrary(commands.addBookmark, fc.constantFrom('c1-001', 'c2-001')),
);
const deviceCommandArbitrary = fc.oneof(
  createCommandArbitrary(commands.shiftClock, fc.constant(24)),
  createCommandArbitrary(commands.shiftClock, fc.constantFrom(-72, -24, 7, 15, 48, 144)),
  createCommandArbitrary(commands.changeTimeZone, timeZoneArbitrary),
  createCommandArbitrary(commands.restartApp),
);
const billingCommandArbitrary = fc.oneof(
  createCommandArbitrary(commands.purchaseProduct, fc.constantFrom(...PRODUCT_IDS)),
  createCommandArbitrary(
    commands.revokeProducts,
    fc.subarray([...PRODUCT_IDS], { minLength: 1 }),
    fc.boolean(),
  ),
);
const dataCommandArbitrary = fc.oneof(
  createCommandArbitrary(commands.resetData),
  createCommandArbitrary(commands.saveBackup),
  createCommandArbitrary(commands.loadBackup),
  createCommandArbitrary(commands.runBackupRoundTrip),
);
const commandArbitrary = fc.oneof(
  {
    weight: 3,
    arbitrary: createCommandArbitrary(commands.startSet, sourceArbitrary, outcomesArbitrary),
  },
  { weight: 3, arbitrary: studyCommandArbitrary },
  { weight: 3, arbitrary: deviceCommandArbitrary },
  { weight: 3, arbitrary: billingCommandArbitrary },
  { weight: 2, arbitrary: dataCommandArbitrary },
);

/** Answers two questions correctly on four consecutive days. They go stale 13 days later. */
async function repeatAnswersThenWait(context: commands.CommandContext, idleDayCount: number) {
  for (const dayCount of [1, 1, 1, idleDayCount]) {
    await commands.startSet(context, { type: 'chapter', chapterId: 1 }, [true, true]);
    await commands.shiftClock(context, dayCount * 24);
  }
}

/** Returns to the same few questions, which commandArbitrary seldom does. */
const repetitionCommandArbitrary = fc.oneof(
  createCommandArbitrary(repeatAnswersThenWait, fc.constantFrom(12, 13)),
  createCommandArbitrary(
    commands.startSet,
    fc.constantFrom<StudySource>({ type: 'chapter', chapterId: 1 }, { type: 'weak' }),
    outcomesArbitrary,
  ),
  studyCommandArbitrary,
  deviceCommandArbitrary,
  dataCommandArbitrary,
);

async function createInitialState() {
  setTimeZone(INITIAL_TIME_ZONE);
  const device = await createTestDevice({ now: START_TIME });
  return { model: new StudyModel(), real: await commands.launchHeadlessApp(device) };
}

/** Returns the cases that the runs covered. */
async function runSequences(arbitrary: fc.Arbitrary<Command>, runCount: number) {
  coveredCases.clear();
  const property = fc.asyncProperty(
    fc.commands([arbitrary], { maxCommands: MAX_COMMAND_COUNT, size: 'max' }),
    (sequence) => fc.asyncModelRun(createInitialState, sequence),
  );
  await fc.assert(property, {
    seed: 7,
    numRuns: runCount,
    unbiased: true,
    includeErrorInReport: true,
  });
  return [...coveredCases];
}

describe('random command sequences', () => {
  it('keep the counts equal to the log and serve no locked question', async () => {
    const coverage = await runSequences(commandArbitrary, RUN_COUNT);

    expect(coverage).toEqual(expect.arrayContaining(EXPECTED_COVERAGE));
  });

  it('keep the mastery of repeated questions equal to a replay of the log', async () => {
    const coverage = await runSequences(repetitionCommandArbitrary, MASTERY_RUN_COUNT);

    expect(coverage).toEqual(expect.arrayContaining(EXPECTED_MASTERY_COVERAGE));
  });
});
