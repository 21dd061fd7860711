import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { stripMarkup } from '../../utils/content/markup';
import { StemText } from '../markedText/StemText';
import { spacing } from '../theme/tokens';
import { useAnnouncement } from '../useAnnouncement';

export function QuestionStem({ stem }: { stem: string }): ReactElement {
  // The next question replaces this one on the same screen, which screen readers do not report.
  useAnnouncement(stripMarkup(stem));
  return <StemText role="heading" variant="title" style={styles.stem} stem={stem} />;
}

const styles = StyleSheet.create({ stem: { marginBottom: spacing.xs } });
