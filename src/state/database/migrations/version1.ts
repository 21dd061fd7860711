/** Released: never edit. */
export const VERSION_1_SQL = `
  CREATE TABLE ReviewState (
    questionId TEXT PRIMARY KEY,
    easiness REAL NOT NULL DEFAULT 2.5 CHECK (easiness >= 1.3),
    repetitions INTEGER NOT NULL CHECK (repetitions >= 0),
    intervalDays INTEGER NOT NULL CHECK (intervalDays BETWEEN 1 AND 36500),
    dueDate TEXT NOT NULL CHECK (dueDate GLOB '????-??-??'),
    lastAnsweredAt TEXT NOT NULL,
    timesCorrect INTEGER NOT NULL CHECK (timesCorrect >= 0),
    timesWrong INTEGER NOT NULL CHECK (timesWrong >= 0),
    isFirstAttemptCorrect INTEGER NOT NULL CHECK (isFirstAttemptCorrect IN (0, 1)),
    firstAnsweredDay TEXT NOT NULL CHECK (firstAnsweredDay GLOB '????-??-??')
  ) STRICT;

  CREATE TABLE AnswerLog (
    id INTEGER PRIMARY KEY,
    questionId TEXT NOT NULL,
    chosenIndex INTEGER NOT NULL CHECK (chosenIndex BETWEEN 0 AND 3),
    correct INTEGER NOT NULL CHECK (correct IN (0, 1)),
    answeredAt TEXT NOT NULL,
    localDay TEXT NOT NULL CHECK (localDay GLOB '????-??-??'),
    mode TEXT NOT NULL
      CHECK (mode IN ('chapter', 'review', 'random', 'bookmarks', 'exam', 'weak_questions'))
  ) STRICT;
  CREATE INDEX AnswerLogByQuestion ON AnswerLog (questionId, localDay);
  CREATE INDEX AnswerLogByDay ON AnswerLog (localDay, correct);

  CREATE TABLE Memo (
    questionId TEXT PRIMARY KEY,
    text TEXT NOT NULL CHECK (length(text) BETWEEN 1 AND 1000),
    updatedAt TEXT NOT NULL
  ) STRICT;

  CREATE TABLE Bookmark (
    questionId TEXT PRIMARY KEY,
    createdAt TEXT NOT NULL
  ) STRICT;

  CREATE TABLE Streak (
    id INTEGER PRIMARY KEY CHECK (id = 1),
    current INTEGER NOT NULL CHECK (current >= 0),
    longest INTEGER NOT NULL CHECK (longest >= current),
    lastStudyDay TEXT NOT NULL CHECK (lastStudyDay GLOB '????-??-??')
  ) STRICT;

  CREATE TABLE Entitlement (
    productId TEXT PRIMARY KEY CHECK (productId IN ('unlock_all', 'unlock_all_no_ads')),
    unlockAll INTEGER NOT NULL CHECK (unlockAll IN (0, 1)),
    noAds INTEGER NOT NULL CHECK (noAds IN (0, 1)),
    transactionId TEXT NOT NULL,
    verifiedAt TEXT NOT NULL
  ) STRICT;

  CREATE TABLE Settings (
    id INTEGER PRIMARY KEY CHECK (id = 1),
    reminderEnabled INTEGER NOT NULL CHECK (reminderEnabled IN (0, 1)),
    reminderTime TEXT NOT NULL
      CHECK (reminderTime GLOB '[0-2][0-9]:[0-5][0-9]' AND reminderTime < '24:00'),
    notificationPermission TEXT NOT NULL
      CHECK (notificationPermission IN ('undetermined', 'granted', 'denied')),
    examDate TEXT CHECK (examDate GLOB '????-??-??'),
    language TEXT NOT NULL CHECK (language IN ('system', 'en', 'ja'))
  ) STRICT;

  CREATE TABLE StudySet (
    id INTEGER PRIMARY KEY CHECK (id = 1),
    source TEXT NOT NULL CHECK (json_valid(source)),
    questionIds TEXT NOT NULL CHECK (json_valid(questionIds)),
    answers TEXT NOT NULL CHECK (json_valid(answers))
  ) STRICT;

  CREATE TABLE MockExam (
    id INTEGER PRIMARY KEY CHECK (id = 1),
    type TEXT NOT NULL CHECK (type IN ('full', 'short')),
    items TEXT NOT NULL CHECK (json_valid(items)),
    currentIndex INTEGER NOT NULL CHECK (currentIndex >= 0),
    elapsedMs INTEGER NOT NULL CHECK (elapsedMs >= 0)
  ) STRICT;

  CREATE TABLE ExamResult (
    id INTEGER PRIMARY KEY,
    type TEXT NOT NULL CHECK (type IN ('full', 'short')),
    submittedAt TEXT NOT NULL,
    durationMs INTEGER NOT NULL CHECK (durationMs >= 0),
    items TEXT NOT NULL CHECK (json_valid(items))
  ) STRICT;
  `;
