import type { ReactElement } from 'react';

import { Card } from '../../components/primitives/Card';
import { CheckList } from '../../components/primitives/CheckList';
import { useTranslation } from '../../components/translation';
import { useFullBank, useUnlockedBank } from '../../state/hooks';
import { PAPER_IDS } from '../../utils/content/bank';

export function UnlockBenefits(): ReactElement {
  const { t } = useTranslation();
  const fullBank = useFullBank();
  const unlockedBank = useUnlockedBank();
  return (
    <Card>
      <CheckList
        items={[
          t('unlock.benefitLessons', {
            lockedCount: fullBank.lessons.length - unlockedBank.lessons.length,
          }),
          t('unlock.benefitQuestions', {
            lockedCount: fullBank.questions.length - unlockedBank.questions.length,
          }),
          t('unlock.benefitPapers', { paperCount: PAPER_IDS.length }),
          t('unlock.benefitGlossary', { termCount: fullBank.terms.length }),
        ]}
      />
    </Card>
  );
}
