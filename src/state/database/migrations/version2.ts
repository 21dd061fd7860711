export const VERSION_2_SQL = `
  -- Version 1 identified a topic by its English title.
  UPDATE StudySet
  SET source = json_set(source, '$.topicId', CASE source ->> 'topicId'
    WHEN 'What fermentation is' THEN 'what-fermentation-is'
    WHEN 'Microbe types and roles' THEN 'microbes'
    WHEN 'Fermentation versus spoilage' THEN 'spoilage'
    WHEN 'Mechanisms' THEN 'mechanisms'
    WHEN 'Main fermentation types' THEN 'fermentation-types'
    WHEN 'Miso and soy sauce' THEN 'miso-soy-sauce'
    WHEN 'Vinegar and mirin' THEN 'vinegar-mirin'
    WHEN 'Sake, shochu and awamori' THEN 'sake-shochu-awamori'
    WHEN 'Natto, tofu and tempeh' THEN 'natto-tofu-tempeh'
    WHEN 'Pickles and kimchi' THEN 'pickles-kimchi'
    WHEN 'Cheese, yogurt and butter' THEN 'dairy'
    WHEN 'Hokkaido and Tohoku' THEN 'hokkaido-tohoku'
    WHEN 'Kanto and Chubu' THEN 'kanto-chubu'
    WHEN 'Kinki, Chugoku and Shikoku' THEN 'kinki-chugoku-shikoku'
    WHEN 'Kyushu and Okinawa' THEN 'kyushu-okinawa'
    WHEN 'East Asia' THEN 'east-asia'
    WHEN 'Southeast Asia' THEN 'southeast-asia'
    WHEN 'Europe and the Americas' THEN 'europe-americas'
    WHEN 'The Middle East and Africa' THEN 'middle-east-africa'
    WHEN 'Japan' THEN 'japanese-history'
    WHEN 'The world' THEN 'world-history'
    WHEN 'Culture, religion and industry' THEN 'culture-industry'
    WHEN 'Modern science' THEN 'modern-science'
    WHEN 'The gut environment' THEN 'gut'
    WHEN 'Health effects' THEN 'health-effects'
    WHEN 'Probiotics and prebiotics' THEN 'probiotics'
    WHEN 'Nutrient changes' THEN 'nutrient-changes'
  END)
  WHERE source ->> 'type' = 'topic';

  ALTER TABLE MockExam ADD COLUMN paperId INTEGER CHECK (paperId >= 1);
  ALTER TABLE MockExam ADD COLUMN previouslyViewedCount INTEGER NOT NULL DEFAULT 0
    CHECK (previouslyViewedCount >= 0);

  CREATE TABLE ViewedPaperQuestion (questionId TEXT PRIMARY KEY) STRICT;

  ALTER TABLE ExamResult ADD COLUMN paperId INTEGER CHECK (paperId >= 1);
  ALTER TABLE ExamResult ADD COLUMN flaggedQuestionIds TEXT NOT NULL DEFAULT '[]'
    CHECK (json_valid(flaggedQuestionIds));
  ALTER TABLE ExamResult ADD COLUMN practicedCount INTEGER CHECK (practicedCount >= 0);

  -- "I don't know" has a null chosenIndex. SQLite drops NOT NULL only by rebuilding the table.
  ALTER TABLE AnswerLog RENAME TO AnswerLogV1;
  CREATE TABLE AnswerLog (
    id INTEGER PRIMARY KEY,
    questionId TEXT NOT NULL,
    chosenIndex INTEGER CHECK (chosenIndex BETWEEN 0 AND 3),
    correct INTEGER NOT NULL CHECK (correct IN (0, 1)),
    answeredAt TEXT NOT NULL,
    localDay TEXT NOT NULL CHECK (localDay GLOB '????-??-??'),
    mode TEXT NOT NULL
      CHECK (mode IN ('chapter', 'review', 'random', 'bookmarks', 'exam', 'weak_questions')),
    CHECK (chosenIndex IS NOT NULL OR correct = 0)
  ) STRICT;
  INSERT INTO AnswerLog
  SELECT id, questionId, chosenIndex, correct, answeredAt, localDay, mode FROM AnswerLogV1;
  DROP TABLE AnswerLogV1;
  CREATE INDEX AnswerLogByQuestion ON AnswerLog (questionId, localDay);
  CREATE INDEX AnswerLogByDay ON AnswerLog (localDay, correct);
  -- Finds a question's last miss, and the correct answers after it.
  CREATE INDEX AnswerLogByOutcome ON AnswerLog (questionId, correct);

  ALTER TABLE Entitlement ADD COLUMN omissionCount INTEGER NOT NULL DEFAULT 0
    CHECK (omissionCount >= 0);
  ALTER TABLE Entitlement ADD COLUMN firstOmittedAt TEXT;

  ALTER TABLE Settings ADD COLUMN contentLanguage TEXT NOT NULL DEFAULT 'app'
    CHECK (contentLanguage IN ('app', 'ja', 'en', 'mixed'));
  ALTER TABLE Settings ADD COLUMN isSetupDismissed INTEGER NOT NULL DEFAULT 0
    CHECK (isSetupDismissed IN (0, 1));
  ALTER TABLE Settings ADD COLUMN isFirstLessonOpened INTEGER NOT NULL DEFAULT 0
    CHECK (isFirstLessonOpened IN (0, 1));

  CREATE TABLE PendingPurchase (
    productId TEXT PRIMARY KEY CHECK (productId IN ('unlock_all', 'unlock_all_no_ads')),
    startedAt TEXT NOT NULL
  ) STRICT;

  -- A version 1 set has no open feedback, so a fully answered one stays finished.
  ALTER TABLE StudySet ADD COLUMN isFeedbackOpen INTEGER NOT NULL DEFAULT 0
    CHECK (isFeedbackOpen IN (0, 1));
  ALTER TABLE StudySet ADD COLUMN isRetry INTEGER NOT NULL DEFAULT 0 CHECK (isRetry IN (0, 1));
  ALTER TABLE StudySet ADD COLUMN choiceOrder TEXT NOT NULL DEFAULT '[0,1,2,3]'
    CHECK (json_valid(choiceOrder));
`;
