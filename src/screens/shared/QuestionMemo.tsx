import { useCallback, type ReactElement } from 'react';

import { MemoField } from '../../components/question/MemoField';
import { saveMemo } from '../../state/actions/memos';
import { useScreenStore, useStores } from '../../state/storesContext';

export function QuestionMemo({ questionId }: { questionId: string }): ReactElement {
  const stores = useStores();
  const memo = useScreenStore(stores.memos, (state) => state.memos.get(questionId));
  const draft = useScreenStore(stores.memos, (state) => state.drafts.get(questionId));
  const saveText = useCallback(
    (text: string) => saveMemo(stores, questionId, text),
    [stores, questionId],
  );
  return (
    <MemoField
      key={questionId}
      initialText={(draft ?? memo)?.text ?? ''}
      saveStatus={draft?.status ?? 'saved'}
      onSave={saveText}
    />
  );
}
