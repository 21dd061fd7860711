import type { ReactElement } from 'react';

import type { MasteryStatus } from '../../utils/study/mastery';
import { Chip } from '../primitives/Chip';
import type { ColorName } from '../theme/tokens';
import { useTranslation } from '../translation';

const COLORS_BY_STATUS: Record<MasteryStatus, { background: ColorName; foreground: ColorName }> = {
  known: { background: 'successMuted', foreground: 'success' },
  weak: { background: 'accentMuted', foreground: 'accentText' },
  unseen: { background: 'surfaceMuted', foreground: 'textMuted' },
};

export function MasteryChip({ status }: { status: MasteryStatus }): ReactElement {
  const { t } = useTranslation();
  return <Chip label={t(`mastery.status.${status}`)} {...COLORS_BY_STATUS[status]} />;
}
