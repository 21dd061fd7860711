import type { SqlConnection } from './connection';
import { replaceSingletonRow, selectSingletonRow, type Table } from './table';
import type { Streak } from '../../utils/study/streak';

const table: Table<Streak> = {
  name: 'Streak',
  columns: { current: 'scalar', longest: 'scalar', lastStudyDay: 'scalar' },
};

export function selectStreak(connection: SqlConnection): Promise<Streak | null> {
  return selectSingletonRow(connection, table);
}

export function replaceStreak(connection: SqlConnection, streak: Streak | null): Promise<void> {
  return replaceSingletonRow(connection, table, streak);
}
