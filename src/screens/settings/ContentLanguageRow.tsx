import type { ReactElement } from 'react';

import { SelectRow } from '../../components/primitives/SelectRow';
import { useTranslation } from '../../components/translation';
import { updateLanguageSettings } from '../../state/actions/contentLanguage';
import { useSettings } from '../../state/hooks';
import { useStores } from '../../state/storesContext';
import { CONTENT_LANGUAGE_SETTINGS } from '../../utils/contentLanguage';

export function ContentLanguageRow(): ReactElement {
  const { t } = useTranslation();
  const stores = useStores();
  return (
    <SelectRow
      icon="reader-outline"
      title={t('contentLanguage.title')}
      note={t('contentLanguage.note')}
      options={CONTENT_LANGUAGE_SETTINGS.map((value) => ({
        value,
        label: t(`contentLanguage.options.${value}`),
        caption: value === 'mixed' ? t('contentLanguage.mixedCaption') : undefined,
      }))}
      selectedValue={useSettings().contentLanguage}
      onSelect={(contentLanguage) => updateLanguageSettings(stores, { contentLanguage })}
    />
  );
}
