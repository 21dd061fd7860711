import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '../../components/primitives/Icon';
import { Text } from '../../components/primitives/Text';
import { Touchable } from '../../components/primitives/Touchable';
import { MIN_TARGET_SIZE, spacing } from '../../components/theme/tokens';
import { openSourceUrl } from '../../state/actions/sources';
import { useStores } from '../../state/storesContext';
import { splitSourceUrl } from '../../utils/content/sourceUrl';

/** Links that open in the browser. The path tells apart pages of one site. */
export function SourceLinks({ urls }: { urls: readonly string[] }): ReactElement {
  const stores = useStores();
  return (
    <View>
      {urls.map((url) => {
        const { host, path } = splitSourceUrl(url);
        return (
          <Touchable
            key={url}
            role="link"
            aria-label={host}
            onPress={() => openSourceUrl(stores, url)}
            style={styles.link}
          >
            <Text variant="caption" color="textMuted" numberOfLines={1} style={styles.address}>
              <Text variant="captionStrong" color="primary">
                {host}
              </Text>
              {path}
            </Text>
            <Icon name="open-outline" color="textMuted" size={16} />
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  link: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, minHeight: MIN_TARGET_SIZE },
  address: { flex: 1 },
});
