import type { ReactElement } from 'react';

import { Notice } from '../primitives/Notice';
import { useTranslation } from '../translation';

export function ChapterFinishedNotice(): ReactElement {
  const { t } = useTranslation();
  return (
    <Notice
      tone="success"
      icon="ribbon-outline"
      title={t('chapter.finishedTitle')}
      message={t('chapter.finishedMessage')}
    />
  );
}
