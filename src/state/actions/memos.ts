import { commitChange } from './commitChange';
import { normalizeMemoText } from '../../utils/memo';
import { replaceEntry } from '../../utils/questionMap';
import { deleteMemo, upsertMemo } from '../database/memos';
import type { Stores } from '../stores';

/** An empty text deletes the memo. If the write fails, the text stays in `unsavedTexts`. */
export function saveMemo(stores: Stores, questionId: string, typedText: string): Promise<boolean> {
  const text = normalizeMemoText(typedText);
  const updatedAt = stores.services.clock.getNow().toISOString();
  const memo = text === '' ? null : { questionId, text, updatedAt };
  setUnsavedText(stores, questionId, text);

  return commitChange(stores, async (connection) => {
    await (memo ? upsertMemo(connection, memo) : deleteMemo(connection, questionId));
    return () => {
      const { memos, unsavedTexts } = stores.memos.getState();
      stores.memos.setState({ memos: replaceEntry(memos, questionId, memo) });
      const isLatestText = unsavedTexts.get(questionId) === text;
      if (isLatestText) setUnsavedText(stores, questionId, null);
    };
  });
}

export function retryUnsavedMemos(stores: Stores): void {
  for (const [questionId, text] of stores.memos.getState().unsavedTexts) {
    void saveMemo(stores, questionId, text);
  }
}

function setUnsavedText(stores: Stores, questionId: string, text: string | null): void {
  stores.memos.setState(({ unsavedTexts }) => ({
    unsavedTexts: replaceEntry(unsavedTexts, questionId, text),
  }));
}
