import Constants from 'expo-constants';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import fontLicenses from '../../../assets/fontLicenses.json';
import { Jar } from '../../components/illustrations/Jar';
import { Card, RowCard } from '../../components/primitives/Card';
import { Disclosure } from '../../components/primitives/Disclosure';
import { IconRow } from '../../components/primitives/IconRow';
import { Screen } from '../../components/primitives/Screen';
import { SectionHeader } from '../../components/primitives/SectionHeader';
import { Text } from '../../components/primitives/Text';
import { createStylesHook } from '../../components/theme/theme';
import { radius, spacing } from '../../components/theme/tokens';
import { useTranslation } from '../../components/translation';
import { openSourceUrl } from '../../state/actions/sources';
import { useStores } from '../../state/storesContext';
import { ScreenHeader } from '../shared/ScreenHeader';

const SECTIONS = ['unofficial', 'questions', 'medical', 'privacy'] as const;

/** Supplied by the publisher at build time. */
const PRIVACY_POLICY_URL = process.env.EXPO_PUBLIC_PRIVACY_POLICY_URL;

export function AboutScreen(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const stores = useStores();
  return (
    <Screen header={<ScreenHeader title={t('about.title')} />}>
      <View style={styles.banner}>
        <Jar width={64} fillRatio={0.7} />
        <View style={styles.bannerText}>
          <Text variant="wordmark" color="onHero" maxFontSizeMultiplier={1.3}>
            {t('common.appName')}
          </Text>
          <Text variant="caption" color="onHeroMuted">
            {t('about.tagline')}
          </Text>
          <Text variant="caption" color="onHeroMuted">
            {t('about.version', { version: Constants.expoConfig?.version })}
          </Text>
        </View>
      </View>
      {SECTIONS.map((section) => (
        <Card key={section}>
          <Text role="heading" variant="heading">
            {t(`about.${section}.title`)}
          </Text>
          <Text>{t(`about.${section}.body`)}</Text>
        </Card>
      ))}
      {PRIVACY_POLICY_URL ? (
        <RowCard>
          <IconRow
            role="link"
            icon="open-outline"
            title={t('about.privacyPolicy')}
            onPress={() => openSourceUrl(stores, PRIVACY_POLICY_URL)}
          />
        </RowCard>
      ) : null}
      <SectionHeader title={t('about.fontLicenses')} />
      {fontLicenses.map(({ fontName, licenseText }) => (
        <Disclosure key={fontName} title={fontName}>
          <Text variant="caption" color="textMuted">
            {licenseText}
          </Text>
        </Disclosure>
      ))}
    </Screen>
  );
}

const useStyles = createStylesHook((colors) => ({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.lg,
    padding: spacing.xl,
    borderRadius: radius.hero,
    backgroundColor: colors.hero,
  },
  bannerText: { flex: 1, gap: 2 },
}));
