import { useState, type ReactElement } from 'react';

import { Button } from '../../components/primitives/Button';
import { DestructiveDialog } from '../../components/primitives/DestructiveDialog';
import { Text } from '../../components/primitives/Text';
import { useTranslation } from '../../components/translation';
import { startExam } from '../../state/actions/mockExam';
import { useEntitlementFlags } from '../../state/hooks';
import { useScreenStore, useStores } from '../../state/storesContext';
import { isExamLocked, type ExamId } from '../../utils/exam/mockExam';
import { findFirstSitting } from '../../utils/exam/papers';
import { useStackNavigation } from '../navigation/routes';

type StartExamButtonProps = { examId: ExamId; label: string; variant?: 'secondary' };

/** Asks before it replaces an unfinished exam. A locked paper leads to Unlock. */
export function StartExamButton({ examId, label, variant }: StartExamButtonProps): ReactElement {
  const { t } = useTranslation();
  const stores = useStores();
  const navigation = useStackNavigation();
  const { unlockAll } = useEntitlementFlags();
  const unfinishedExam = useScreenStore(stores.exam, (state) => state.exam);
  const results = useScreenStore(stores.exam, (state) => state.results);
  const [isConfirming, setIsConfirming] = useState(false);
  const closeDialog = (): void => setIsConfirming(false);
  const paperId = unfinishedExam?.paperId;

  async function openNewExam(): Promise<void> {
    closeDialog();
    if ((await startExam(stores, examId)) === 'changed') navigation.navigate('Exam');
  }

  function getButtonProps(): { label: string; onPress: () => void } {
    if (isExamLocked(examId, unlockAll)) {
      return {
        label: t('exam.unlockPapers'),
        onPress: () => navigation.navigate('Unlock'),
      };
    }
    if (examId === paperId) {
      return {
        label: t('exam.resumePaper', { paperId }),
        onPress: () => navigation.navigate('Exam'),
      };
    }
    return { label, onPress: unfinishedExam ? () => setIsConfirming(true) : openNewExam };
  }

  return (
    <>
      <Button variant={variant} {...getButtonProps()} />
      {isConfirming && (
        <DestructiveDialog
          title={t('exam.replaceTitle')}
          confirmLabel={t('exam.replaceConfirm')}
          onCancel={closeDialog}
          onConfirm={openNewExam}
        >
          <Text>{t('exam.replaceMessage')}</Text>
          {paperId && !findFirstSitting(results, paperId) ? (
            <Text>{t('exam.replacePaperMessage', { paperId })}</Text>
          ) : null}
        </DestructiveDialog>
      )}
    </>
  );
}
