import type { ReactElement } from 'react';

import type { MasteryCounts } from '../../utils/study/mastery';
import { MasteryLine } from '../mastery/MasteryLine';
import { ListRow } from '../primitives/ListRow';
import { Text } from '../primitives/Text';
import { useTranslation } from '../translation';

type TopicRowProps = { title: string; counts: MasteryCounts; onPress: () => void };

export function TopicRow({ title, counts, onPress }: TopicRowProps): ReactElement {
  const { t } = useTranslation();
  return (
    <ListRow
      hasChevron
      aria-label={t('chapter.progressLabel', { title, ...counts })}
      onPress={onPress}
    >
      <Text variant="bodyStrong">{title}</Text>
      <MasteryLine counts={counts} />
    </ListRow>
  );
}
