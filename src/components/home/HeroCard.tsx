import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Jar } from '../illustrations/Jar';
import { Button } from '../primitives/Button';
import { ButtonRow } from '../primitives/ButtonRow';
import { Text } from '../primitives/Text';
import { createStylesHook, useTheme } from '../theme/theme';
import { radius, spacing } from '../theme/tokens';

export type HeroAction = { label: string; onPress: () => void };

type HeroCardProps = {
  overline: string;
  headline: string;
  captions: string[];
  fillRatio: number;
  primaryAction: HeroAction;
  secondaryAction: HeroAction;
};

export function HeroCard({
  overline,
  headline,
  captions,
  fillRatio,
  primaryAction,
  secondaryAction,
}: HeroCardProps): ReactElement {
  const styles = useStyles();
  const { isCompact, isLargeText } = useTheme();
  return (
    <View style={styles.card}>
      <View style={styles.summary}>
        <View style={styles.text}>
          <Text variant="caption" color="onHeroMuted">
            {overline}
          </Text>
          <Text role="heading" variant="headline" color="onHero">
            {headline}
          </Text>
          {captions.map((caption) => (
            <Text key={caption} variant="caption" color="onHeroMuted">
              {caption}
            </Text>
          ))}
        </View>
        {!isLargeText && <Jar width={isCompact ? 64 : 78} fillRatio={fillRatio} />}
      </View>
      <ButtonRow>
        <Button variant="heroPrimary" {...primaryAction} />
        <Button variant="heroSecondary" {...secondaryAction} />
      </ButtonRow>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  card: {
    gap: spacing.md,
    padding: spacing.xl,
    paddingTop: spacing.lg,
    borderRadius: radius.hero,
    backgroundColor: colors.hero,
  },
  summary: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  text: { flex: 1, gap: 3 },
}));
