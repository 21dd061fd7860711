/** SQLITE_CORRUPT, SQLITE_NOTADB and a bad header. expo-sqlite exposes only the message. */
const CORRUPTION_PATTERN =
  /disk image is malformed|malformed database schema|not a database|unsupported file format/;

/** A SyntaxError comes from parsing a JSON column. */
export function isCorruptionError(error: unknown): boolean {
  return error instanceof SyntaxError || CORRUPTION_PATTERN.test(String(error));
}
