export const VERSION_2_PAPERS_SQL = `
  ALTER TABLE MockExam ADD COLUMN paperId INTEGER CHECK (paperId >= 1);
  ALTER TABLE MockExam ADD COLUMN previouslyViewedCount INTEGER NOT NULL DEFAULT 0
    CHECK (previouslyViewedCount >= 0);

  CREATE TABLE ViewedPaperQuestion (questionId TEXT PRIMARY KEY) STRICT;
`;
