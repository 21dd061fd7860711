import type { ReactElement } from 'react';

import { MasteryBar } from './MasteryBar';
import { MasteryLegend } from './MasteryLegend';
import type { MasteryCounts } from '../../utils/study/mastery';
import { Card } from '../primitives/Card';

export function MasteryCard({ counts }: { counts: MasteryCounts }): ReactElement {
  return (
    <Card>
      <MasteryLegend counts={counts} />
      <MasteryBar counts={counts} height={10} />
    </Card>
  );
}
