import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from '../primitives/Text';

export function ChoiceNote({ title, note }: { title: string; note: string }): ReactElement {
  return (
    <View>
      <Text variant="bodyStrong">{title}</Text>
      <Text color="textMuted">{note}</Text>
    </View>
  );
}
