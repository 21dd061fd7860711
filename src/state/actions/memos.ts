import { commitChange } from './commitChange';
import { normalizeMemoText, type MemoDraft } from '../../utils/study/memo';
import { replaceEntry } from '../../utils/study/questionMap';
import { deleteMemo, upsertMemo } from '../database/memos';
import type { Stores } from '../stores';

/** An empty text deletes the memo. If the write fails, the text is kept as a failed draft. */
export async function saveMemo(
  stores: Stores,
  questionId: string,
  typedText: string,
): Promise<void> {
  const text = normalizeMemoText(typedText);
  const updatedAt = stores.services.clock.getNow().toISOString();
  const memo = text === '' ? null : { questionId, text, updatedAt };
  const draft: MemoDraft = { text, status: 'saving' };
  setDraft(stores, questionId, draft);

  const commitResult = await commitChange(stores, async (connection) => {
    await (memo ? upsertMemo(connection, memo) : deleteMemo(connection, questionId));
    const memos = replaceEntry(stores.memos.getState().memos, questionId, memo);
    return () => stores.memos.setState({ memos });
  });

  const isLatestDraft = stores.memos.getState().drafts.get(questionId) === draft;
  if (!isLatestDraft) return;
  setDraft(stores, questionId, commitResult === 'failed' ? { text, status: 'failed' } : null);
}

export function retryFailedMemos(stores: Stores): void {
  for (const [questionId, { text, status }] of stores.memos.getState().drafts) {
    if (status === 'failed') void saveMemo(stores, questionId, text);
  }
}

function setDraft(stores: Stores, questionId: string, draft: MemoDraft | null): void {
  stores.memos.setState(({ drafts }) => ({ drafts: replaceEntry(drafts, questionId, draft) }));
}
