import type { ReactElement } from 'react';

import { Icon } from './Icon';

export function SelectionMark({ isSelected }: { isSelected: boolean }): ReactElement {
  return isSelected ? (
    <Icon name="checkmark-circle" color="primary" size={28} />
  ) : (
    <Icon name="ellipse-outline" color="textMuted" size={28} />
  );
}
