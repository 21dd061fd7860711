import { useCallback, useEffect, useRef, useState, type ReactElement } from 'react';
import type { ExtractState } from 'zustand';

import { MemoField } from '../../components/question/MemoField';
import { saveMemo } from '../../state/actions/memos';
import type { Stores } from '../../state/stores';
import { useScreenStore, useStores } from '../../state/storesContext';
import { normalizeMemoText } from '../../utils/study/memo';

export function QuestionMemo({ questionId }: { questionId: string }): ReactElement {
  const stores = useStores();
  const text = useScreenStore(stores.memos, (state) => getMemoText(state, questionId));
  const saveStatus = useScreenStore(stores.memos, (state) => state.drafts.get(questionId)?.status);
  const fieldTextRef = useRef<string>(undefined);
  const [externalEditCount, setExternalEditCount] = useState(0);

  // A screen higher in the stack can edit the same memo.
  useEffect(() => {
    fieldTextRef.current = getMemoText(stores.memos.getState(), questionId);
    return stores.memos.subscribe((state) => {
      const storedText = getMemoText(state, questionId);
      if (storedText === fieldTextRef.current) return;
      fieldTextRef.current = storedText;
      setExternalEditCount((count) => count + 1);
    });
  }, [stores, questionId]);

  const saveText = useCallback(
    (typedText: string) => {
      fieldTextRef.current = normalizeMemoText(typedText);
      return saveMemo(stores, questionId, typedText);
    },
    [stores, questionId],
  );

  return (
    <MemoField
      // The field is uncontrolled, so a new key is what gives it new text.
      key={`${questionId}-${externalEditCount}`}
      initialText={text}
      saveStatus={saveStatus ?? 'saved'}
      onSave={saveText}
    />
  );
}

function getMemoText({ drafts, memos }: ExtractState<Stores['memos']>, questionId: string): string {
  return (drafts.get(questionId) ?? memos.get(questionId))?.text ?? '';
}
