export function indexByQuestionId<Row extends { questionId: string }>(
  rows: readonly Row[],
): Map<string, Row> {
  return new Map(rows.map((row) => [row.questionId, row]));
}

/** Returns a copy of `entries`. A null `value` deletes the entry. */
export function replaceEntry<Value>(
  entries: ReadonlyMap<string, Value>,
  questionId: string,
  value: Value | null,
): Map<string, Value> {
  const nextEntries = new Map(entries);
  if (value === null) {
    nextEntries.delete(questionId);
  } else {
    nextEntries.set(questionId, value);
  }
  return nextEntries;
}
