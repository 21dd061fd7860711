import type { ReactElement } from 'react';

import { RowCard } from '../primitives/Card';
import type { IconName } from '../primitives/Icon';
import { IconTile } from '../primitives/IconTile';
import { LabeledProgressBar } from '../primitives/LabeledProgressBar';
import { ListRow } from '../primitives/ListRow';
import { SplitLine } from '../primitives/SplitLine';
import { Text } from '../primitives/Text';

type ResumeCardProps = {
  icon: IconName;
  title: string;
  subtitle?: string;
  ratio: number;
  detail: string;
  onPress: () => void;
};

export function ResumeCard({
  icon,
  title,
  subtitle,
  ratio,
  detail,
  onPress,
}: ResumeCardProps): ReactElement {
  return (
    <RowCard>
      <ListRow hasChevron leading={<IconTile icon={icon} />} onPress={onPress}>
        <SplitLine>
          <Text variant="bodyStrong">{title}</Text>
          {subtitle !== undefined && (
            <Text variant="caption" color="textMuted">
              {subtitle}
            </Text>
          )}
        </SplitLine>
        <LabeledProgressBar ratio={ratio} color="accent" label={detail} />
      </ListRow>
    </RowCard>
  );
}
