import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '../../components/primitives/Icon';
import { Text } from '../../components/primitives/Text';
import { Touchable } from '../../components/primitives/Touchable';
import { MIN_TARGET_SIZE, spacing } from '../../components/theme/tokens';
import { useTranslation } from '../../components/translation';
import { openSourceUrl } from '../../state/actions/sources';
import { useStores } from '../../state/storesContext';
import { findReferenceWorkId, splitSourceUrl } from '../../utils/content/sourceUrl';

/** Links that open in the browser. */
export function SourceLinks({ urls }: { urls: readonly string[] }): ReactElement {
  return (
    <View>
      {urls.map((url) => (
        <SourceLink key={url} url={url} />
      ))}
    </View>
  );
}

/** Shows a reference work's title, or else the host and the path that tells its pages apart. */
function SourceLink({ url }: { url: string }): ReactElement {
  const { t } = useTranslation();
  const stores = useStores();
  const { host, path } = splitSourceUrl(url);
  const workId = findReferenceWorkId(url);
  const label = workId ? t(`referenceWorks.${workId}`) : host;
  return (
    <Touchable
      role="link"
      aria-label={label}
      onPress={() => openSourceUrl(stores, url)}
      style={styles.link}
    >
      <Text
        variant="caption"
        color="textMuted"
        numberOfLines={workId ? undefined : 1}
        style={styles.address}
      >
        <Text variant="captionStrong" color="primary">
          {label}
        </Text>
        {!workId && path}
      </Text>
      <Icon name="open-outline" color="textMuted" size={16} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, minHeight: MIN_TARGET_SIZE },
  address: { flex: 1 },
});
