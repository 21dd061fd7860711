import type { ReactElement } from 'react';

import { Icon } from '../primitives/Icon';
import { ListRow } from '../primitives/ListRow';
import { Text } from '../primitives/Text';
import { useTranslation } from '../translation';

type SetupRowProps = {
  art: ReactElement;
  title: string;
  caption: string;
  isDone: boolean;
  onPress: () => void;
};

export function SetupRow({ art, title, caption, isDone, onPress }: SetupRowProps): ReactElement {
  const { t } = useTranslation();
  return (
    <ListRow
      aria-label={t(isDone ? 'setup.doneLabel' : 'setup.pendingLabel', { title, caption })}
      leading={art}
      trailing={isDone && <Icon name="checkmark-circle" color="success" />}
      hasChevron={!isDone}
      onPress={onPress}
    >
      <Text variant="bodyStrong" color={isDone ? 'textMuted' : 'text'}>
        {title}
      </Text>
      <Text variant="caption" color="textMuted">
        {caption}
      </Text>
    </ListRow>
  );
}
