import type { ReactElement } from 'react';

import { SelectRow } from '../../components/primitives/SelectRow';
import { useTranslation } from '../../components/translation';
import { updateLanguageSettings } from '../../state/actions/contentLanguage';
import { useSettings } from '../../state/hooks';
import { useStores } from '../../state/storesContext';
import { LANGUAGE_SETTINGS } from '../../utils/language';

export function LanguageRow(): ReactElement {
  const { t } = useTranslation();
  const stores = useStores();
  return (
    <SelectRow
      icon="language-outline"
      title={t('language.title')}
      options={LANGUAGE_SETTINGS.map((value) => ({ value, label: t(`language.${value}`) }))}
      selectedValue={useSettings().language}
      onSelect={(language) => updateLanguageSettings(stores, { language })}
    />
  );
}
