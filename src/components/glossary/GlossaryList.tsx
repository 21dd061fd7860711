import type { ReactElement, ReactNode } from 'react';

import { TermRow } from './TermRow';
import type { TermGroup } from '../../utils/content/glossary';
import type { Language } from '../../utils/language';
import { LanguageScope } from '../contentLanguage';
import { CardList } from '../primitives/CardList';
import { Text } from '../primitives/Text';
import { createStylesHook } from '../theme/theme';
import { spacing } from '../theme/tokens';

type GlossaryListProps = { groups: TermGroup[]; language: Language; header: ReactNode };

export function GlossaryList({ groups, language, header }: GlossaryListProps): ReactElement {
  const styles = useStyles();
  return (
    <CardList
      items={groups.flatMap((group) => [group, ...group.terms])}
      header={header}
      renderRow={(item) =>
        'initial' in item ? (
          <Text role="heading" variant="heading" color="primary" style={styles.heading}>
            {item.initial}
          </Text>
        ) : (
          <LanguageScope language={language}>
            <TermRow term={item} language={language} />
          </LanguageScope>
        )
      }
    />
  );
}

const useStyles = createStylesHook((colors) => ({
  heading: {
    paddingHorizontal: spacing.lg,
    paddingVertical: 6,
    backgroundColor: colors.surfaceMuted,
  },
}));
