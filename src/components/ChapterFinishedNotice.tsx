import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from './primitives/Notice';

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
