import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Jar } from '../illustrations/Jar';
import { createStylesHook } from '../theme/theme';
import { radius, spacing } from '../theme/tokens';

type EmptyStateProps = {
  /** Drawn inside the jar. */
  icon: IconName;
  title?: string;
  message: string;
  children?: ReactNode;
};

export function EmptyState({ icon, title, message, children }: EmptyStateProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.container}>
      <View style={styles.illustration}>
        <Jar width={86} />
        <View style={styles.icon}>
          <Icon name={icon} color="accent" size={34} />
        </View>
      </View>
      {title !== undefined && (
        <Text role="heading" variant="title" isCentered>
          {title}
        </Text>
      )}
      <Text
        variant={title ? 'body' : 'option'}
        color={title ? 'textMuted' : 'text'}
        isCentered
        style={styles.message}
      >
        {message}
      </Text>
      {children}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingTop: spacing.lg,
    paddingBottom: spacing.xxxl,
  },
  illustration: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 150,
    height: 150,
    marginBottom: spacing.lg,
    borderRadius: radius.chip,
    backgroundColor: colors.hero,
  },
  icon: { position: 'absolute', top: 69 },
  message: { maxWidth: 300 },
}));
