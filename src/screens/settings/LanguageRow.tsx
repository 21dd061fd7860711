import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { Button } from '../../components/primitives/Button';
import { RowCard } from '../../components/primitives/Card';
import { Dialog } from '../../components/primitives/Dialog';
import { IconRow } from '../../components/primitives/IconRow';
import { ListRow } from '../../components/primitives/ListRow';
import { SelectionMark } from '../../components/primitives/SelectionMark';
import { Text } from '../../components/primitives/Text';
import { useTranslation } from '../../components/translation';
import { updateSettings } from '../../state/actions/settings';
import { useSettings } from '../../state/hooks';
import { useStores } from '../../state/storesContext';
import { LANGUAGE_SETTINGS, type LanguageSetting } from '../../utils/language';

export function LanguageRow(): ReactElement {
  const { t } = useTranslation();
  const stores = useStores();
  const selectedLanguage = useSettings().language;
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const closeDialog = (): void => setIsDialogOpen(false);

  function selectLanguage(language: LanguageSetting): Promise<unknown> {
    closeDialog();
    return updateSettings(stores, { language });
  }

  return (
    <>
      <IconRow
        hasChevron
        icon="language-outline"
        title={t('language.title')}
        value={t(`language.${selectedLanguage}`)}
        onPress={() => setIsDialogOpen(true)}
      />
      {isDialogOpen && (
        <Dialog
          title={t('language.title')}
          onDismiss={closeDialog}
          actions={<Button variant="secondary" label={t('common.cancel')} onPress={closeDialog} />}
        >
          <View role="radiogroup" aria-label={t('language.title')}>
            <RowCard>
              {LANGUAGE_SETTINGS.map((language) => (
                <ListRow
                  key={language}
                  role="radio"
                  aria-checked={language === selectedLanguage}
                  trailing={<SelectionMark isSelected={language === selectedLanguage} />}
                  onPress={() => selectLanguage(language)}
                >
                  <Text variant="option">{t(`language.${language}`)}</Text>
                </ListRow>
              ))}
            </RowCard>
          </View>
        </Dialog>
      )}
    </>
  );
}
