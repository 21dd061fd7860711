import type { ReactElement, ReactNode } from 'react';

import { Icon, type IconName } from './Icon';
import { ListRow, type ListRowProps } from './ListRow';
import { SplitLine } from './SplitLine';
import { Text } from './Text';

type IconRowProps = Omit<ListRowProps, 'children' | 'leading'> & {
  icon: IconName;
  title: string;
  value?: string;
  isDestructive?: boolean;
  /** Shown under the title. */
  children?: ReactNode;
};

export function IconRow({
  icon,
  title,
  value,
  isDestructive = false,
  children,
  ...rowProps
}: IconRowProps): ReactElement {
  return (
    <ListRow
      leading={<Icon name={icon} color={isDestructive ? 'danger' : 'primary'} />}
      {...rowProps}
    >
      <SplitLine>
        <Text variant="option" color={isDestructive ? 'danger' : 'text'}>
          {title}
        </Text>
        {value !== undefined && (
          <Text variant="bodyMedium" color="textMuted">
            {value}
          </Text>
        )}
      </SplitLine>
      {children}
    </ListRow>
  );
}
