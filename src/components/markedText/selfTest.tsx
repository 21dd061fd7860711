import { createContext, useContext, useState, type ReactElement } from 'react';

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

/** Returns those of `keyIndexes` that are hidden. Each self-test starts with all of them. */
export function useHiddenIndexes(
  keyIndexes: readonly number[],
): [hiddenIndexes: number[], revealIndex: (index: number) => void] {
  const isActive = useContext(SelfTestContext);
  const [revealedIndexes, setRevealedIndexes] = useState<number[]>([]);
  if (!isActive && revealedIndexes.length > 0) setRevealedIndexes([]);

  return [
    isActive ? keyIndexes.filter((index) => !revealedIndexes.includes(index)) : [],
    (index) => setRevealedIndexes((indexes) => [...indexes, index]),
  ];
}
