import { useCallback, useState, type ReactElement } from 'react';

import { MemoField } from '../../components/question/MemoField';
import { saveMemo } from '../../state/actions/memos';
import { useStores } from '../../state/storesContext';

export function QuestionMemo({ questionId }: { questionId: string }): ReactElement {
  const stores = useStores();
  // No subscription: once mounted, the field owns its text.
  const [{ memos, unsavedTexts }] = useState(stores.memos.getState);
  const saveText = useCallback(
    (text: string) => saveMemo(stores, questionId, text),
    [stores, questionId],
  );
  return (
    <MemoField
      key={questionId}
      savedText={memos.get(questionId)?.text ?? ''}
      unsavedText={unsavedTexts.get(questionId)}
      onSave={saveText}
    />
  );
}
