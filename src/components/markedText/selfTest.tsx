import { createContext, useContext, useState, type ReactElement } from 'react';

import type { Phrase } from '../../utils/content/markup';
import { Button } from '../primitives/Button';
import { useTranslation } from '../translation';

/** While true, each MarkedText under the provider hides its key phrases. */
export const SelfTestContext = createContext(false);

type SelfTestButtonProps = { isActive: boolean; onChange: (isActive: boolean) => void };

export function SelfTestButton({ isActive, onChange }: SelfTestButtonProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Button
      variant="secondary"
      icon={isActive ? 'eye-outline' : 'eye-off-outline'}
      label={isActive ? t('selfTest.stop') : t('selfTest.start')}
      onPress={() => onChange(!isActive)}
    />
  );
}

/** Returns the indexes of the hidden `phrases`. Each self-test starts with all key phrases hidden. */
export function useHiddenPhrases(
  phrases: readonly Phrase[],
): [hiddenIndexes: number[], revealPhrase: (phraseIndex: number) => void] {
  const isActive = useContext(SelfTestContext);
  const [revealedIndexes, setRevealedIndexes] = useState<number[]>([]);
  if (!isActive && revealedIndexes.length > 0) setRevealedIndexes([]);

  const hiddenIndexes = phrases.flatMap(({ isKey }, index) =>
    isActive && isKey && !revealedIndexes.includes(index) ? index : [],
  );
  return [
    hiddenIndexes,
    (phraseIndex) => setRevealedIndexes((indexes) => [...indexes, phraseIndex]),
  ];
}
