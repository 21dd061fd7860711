import type { ReactElement } from 'react';

import { useDefaultContentLanguage } from './useDefaultContentLanguage';
import { useContentLanguage } from '../../components/contentLanguage';
import { LanguageToggle } from '../../components/primitives/LanguageToggle';
import { overrideContentLanguage } from '../../state/actions/contentLanguage';
import { useStores } from '../../state/storesContext';
import { getTextLanguage, type ContentType } from '../../utils/contentLanguage';

/** The あ/A switch. It shows the language of `contentType`, and applies to every screen. */
export function ContentLanguageSwitch({ contentType }: { contentType: ContentType }): ReactElement {
  const stores = useStores();
  const { contentLanguage } = useContentLanguage();
  const defaultLanguage = getTextLanguage(useDefaultContentLanguage(), contentType);
  return (
    <LanguageToggle
      selectedLanguage={getTextLanguage(contentLanguage, contentType)}
      // Switching back removes the override, which restores both languages of a mixed default.
      onSelect={(language) =>
        overrideContentLanguage(stores, language === defaultLanguage ? null : language)
      }
    />
  );
}
