import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ExamResultRow } from '../../components/exam/ExamResultRow';
import { Button } from '../../components/primitives/Button';
import { CardList } from '../../components/primitives/CardList';
import { CheckList } from '../../components/primitives/CheckList';
import { DestructiveDialog } from '../../components/primitives/DestructiveDialog';
import { Icon } from '../../components/primitives/Icon';
import { OptionCard } from '../../components/primitives/OptionCard';
import { Screen } from '../../components/primitives/Screen';
import { SectionHeader } from '../../components/primitives/SectionHeader';
import { Text } from '../../components/primitives/Text';
import { spacing } from '../../components/theme/tokens';
import { useTranslation } from '../../components/translation';
import { startExam } from '../../state/actions/mockExam';
import { useEntitlementFlags } from '../../state/hooks';
import { useScreenStore, useStores } from '../../state/storesContext';
import {
  EXAM_FORMATS,
  EXAM_TYPES,
  isExamLocked,
  PASS_PERCENT,
  type ExamType,
} from '../../utils/exam/mockExam';
import type { ScreenProps } from '../navigation/routes';
import { ResumeExamCard } from '../shared/ResumeExamCard';
import { ScreenHeader } from '../shared/ScreenHeader';

export function ExamSetupScreen({ navigation }: ScreenProps<'ExamSetup'>): ReactElement {
  const { t } = useTranslation();
  const stores = useStores();
  const { unlockAll } = useEntitlementFlags();
  const hasUnfinishedExam = useScreenStore(stores.exam, (state) => state.exam !== null);
  const results = useScreenStore(stores.exam, (state) => state.results);
  const [selectedType, setSelectedType] = useState<ExamType>(unlockAll ? 'full' : 'short');
  const [isConfirming, setIsConfirming] = useState(false);
  const closeDialog = (): void => setIsConfirming(false);

  async function openNewExam(): Promise<void> {
    closeDialog();
    if ((await startExam(stores, selectedType)) === 'changed') navigation.navigate('Exam');
  }

  const listHeader = (
    <>
      <ResumeExamCard />
      <SectionHeader title={t('exam.chooseLength')} />
      <View role="radiogroup" aria-label={t('exam.chooseLength')} style={styles.options}>
        {EXAM_TYPES.map((type) => (
          <OptionCard
            key={type}
            title={t(`exam.types.${type}`)}
            description={t('exam.format', EXAM_FORMATS[type])}
            isSelected={type === selectedType}
            trailing={
              isExamLocked(type, unlockAll) && (
                <Icon name="lock-closed" color="textMuted" size={18} />
              )
            }
            onPress={() => setSelectedType(type)}
          />
        ))}
      </View>
      <SectionHeader title={t('exam.rulesTitle')} />
      <CheckList
        items={[
          t('exam.rulePassMark', { passPercent: PASS_PERCENT }),
          t('exam.ruleFeedback'),
          t('exam.ruleTimer'),
        ]}
      />
      {results.length > 0 && <SectionHeader title={t('exam.pastResults')} />}
    </>
  );

  const footer = isExamLocked(selectedType, unlockAll) ? (
    <Button label={t('exam.unlockFull')} onPress={() => navigation.navigate('Unlock')} />
  ) : (
    <Button
      label={t('exam.start')}
      onPress={hasUnfinishedExam ? () => setIsConfirming(true) : openNewExam}
    />
  );

  return (
    <Screen isScrollable={false} header={<ScreenHeader title={t('exam.title')} />} footer={footer}>
      <CardList
        items={[...results].reverse()}
        header={listHeader}
        renderRow={(result) => (
          <ExamResultRow
            result={result}
            onPress={() => navigation.navigate('ExamResult', { result })}
          />
        )}
      />
      {isConfirming && (
        <DestructiveDialog
          title={t('exam.replaceTitle')}
          confirmLabel={t('exam.replaceConfirm')}
          onCancel={closeDialog}
          onConfirm={openNewExam}
        >
          <Text>{t('exam.replaceMessage')}</Text>
        </DestructiveDialog>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ options: { gap: spacing.md } });
