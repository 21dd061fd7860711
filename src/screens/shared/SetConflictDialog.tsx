import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { openNewSet, openQuiz } from './openQuiz';
import { useSetDescription } from './useSetDescription';
import { Button } from '../../components/primitives/Button';
import { Dialog } from '../../components/primitives/Dialog';
import { LabeledProgressBar } from '../../components/primitives/LabeledProgressBar';
import { SplitLine } from '../../components/primitives/SplitLine';
import { Text } from '../../components/primitives/Text';
import { spacing } from '../../components/theme/tokens';
import { useTranslation } from '../../components/translation';
import type { ActiveSet } from '../../state/activeSet';
import { useStores } from '../../state/storesContext';
import type { SetRequest, StudySet } from '../../utils/study/studySet';
import { useStackNavigation } from '../navigation/routes';

export type SetConflict = ActiveSet & { request: SetRequest };

type SetConflictDialogProps = { conflict: SetConflict; onClose: () => void };

export function SetConflictDialog({
  conflict: { studySet, isLocked, request },
  onClose,
}: SetConflictDialogProps): ReactElement {
  const { t } = useTranslation();
  const stores = useStores();
  const navigation = useStackNavigation();

  function resumeSet(): void {
    onClose();
    if (isLocked) {
      navigation.navigate('Unlock');
    } else {
      openQuiz(navigation);
    }
  }

  function replaceSet(): Promise<void> {
    onClose();
    return openNewSet(stores, navigation, request);
  }

  const actions = (
    <>
      <Button label={t(isLocked ? 'locked.set' : 'home.resume')} onPress={resumeSet} />
      <Button variant="secondary" label={t('studySet.conflict.startNew')} onPress={replaceSet} />
      <Button variant="plain" label={t('common.cancel')} onPress={onClose} />
    </>
  );

  return (
    <Dialog title={t('studySet.conflict.title')} actions={actions} onDismiss={onClose}>
      {isLocked ? (
        <Text>{t('studySet.conflict.lockedMessage')}</Text>
      ) : (
        <SetProgress studySet={studySet} />
      )}
      <Text color="textMuted">{t('studySet.conflict.message')}</Text>
    </Dialog>
  );
}

function SetProgress({ studySet }: { studySet: StudySet }): ReactElement {
  const { name, chapterTitle, ratio, position } = useSetDescription(studySet);
  return (
    <View style={styles.progress}>
      <SplitLine>
        <Text variant="bodyStrong">{name}</Text>
        {chapterTitle !== undefined && (
          <Text variant="caption" color="textMuted">
            {chapterTitle}
          </Text>
        )}
      </SplitLine>
      <LabeledProgressBar ratio={ratio} color="accent" label={position} />
    </View>
  );
}

const styles = StyleSheet.create({ progress: { gap: spacing.xs } });
