import { useState, type ReactElement } from 'react';

import { useSheetContent } from './useSheetContent';
import { LanguageScope, useContentLanguage } from '../../components/contentLanguage';
import { MarkedText } from '../../components/markedText/MarkedText';
import { SelfTestButton, SelfTestContext } from '../../components/markedText/selfTest';
import { Button } from '../../components/primitives/Button';
import { ButtonRow } from '../../components/primitives/ButtonRow';
import { EmptyState } from '../../components/primitives/EmptyState';
import { ListRow } from '../../components/primitives/ListRow';
import { Screen } from '../../components/primitives/Screen';
import { AnswerRow } from '../../components/reviewSheet/AnswerRow';
import { SheetBanner } from '../../components/reviewSheet/SheetBanner';
import { SheetList } from '../../components/reviewSheet/SheetList';
import { SheetTypeChips } from '../../components/reviewSheet/SheetTypeChips';
import { useTranslation } from '../../components/translation';
import { useSettings, useToday } from '../../state/hooks';
import { useScreenStore, useStores } from '../../state/storesContext';
import { estimateSheetMinutes, type SheetEntry } from '../../utils/study/reviewSheet';
import type { ScreenProps } from '../navigation/routes';
import { ScreenHeader } from '../shared/ScreenHeader';
import { UnlockLink } from '../shared/UnlockLink';
import { useOpenQuestion } from '../shared/useOpenQuestion';
import { useStudyNavigation } from '../shared/useStudyNavigation';

const SHEET_OPTIONS_BY_TYPE = {
  weak: { icon: 'barbell', emptyKey: 'weakSpots.empty', lockedKey: 'locked.weakSpots' },
  bookmarks: { icon: 'bookmark', emptyKey: 'bookmarks.empty', lockedKey: 'locked.bookmarks' },
  keyPoints: {
    icon: 'book',
    emptyKey: 'reviewSheet.empty',
    lockedKey: 'reviewSheet.keyPoints.locked',
  },
} as const;

export function ReviewSheetScreen({ route }: ScreenProps<'ReviewSheet'>): ReactElement {
  const { t, language } = useTranslation();
  const { explanationLanguage } = useContentLanguage();
  const { startQuiz } = useStudyNavigation();
  const [sheetType, setSheetType] = useState(route.params.sheetType);
  const [isSelfTestActive, setIsSelfTestActive] = useState(false);
  const memos = useScreenStore(useStores().memos, (state) => state.memos);
  const isExamDay = useSettings().examDate === useToday();
  const { groups, lockedCount } = useSheetContent(sheetType);
  const entries = groups.flatMap((group) => group.entries);
  const openQuestion = useOpenQuestion(
    entries.flatMap((entry) => (entry.type === 'question' ? entry.question : [])),
  );
  const { icon, emptyKey, lockedKey } = SHEET_OPTIONS_BY_TYPE[sheetType];
  const isEmpty = entries.length === 0;

  function renderEntry(entry: SheetEntry): ReactElement {
    return entry.type === 'question' ? (
      <AnswerRow
        question={entry.question}
        memoText={memos.get(entry.id)?.text}
        onOpen={openQuestion}
      />
    ) : (
      <ListRow>
        <LanguageScope language={explanationLanguage}>
          <MarkedText markup={entry.text[explanationLanguage]} />
        </LanguageScope>
      </ListRow>
    );
  }

  const summary = t(`reviewSheet.${sheetType}.summary`, {
    count: entries.length,
    duration: t('plan.duration', { count: estimateSheetMinutes(entries, explanationLanguage) }),
  });

  const listHeader = (
    <>
      <SheetBanner
        title={isExamDay ? t('examDate.examDay') : t('reviewSheet.bannerTitle')}
        caption={isEmpty ? t('reviewSheet.empty') : summary}
      />
      <SheetTypeChips selectedType={sheetType} onSelect={setSheetType} />
    </>
  );

  const footer = isEmpty ? (
    <Button
      variant="secondary"
      label={t('reviewSheet.keyPoints.open')}
      onPress={() => setSheetType('keyPoints')}
    />
  ) : (
    <ButtonRow>
      <SelfTestButton isActive={isSelfTestActive} onChange={setIsSelfTestActive} />
      {sheetType !== 'keyPoints' && (
        <Button label={t('lesson.practice')} onPress={() => startQuiz({ type: sheetType })} />
      )}
    </ButtonRow>
  );

  return (
    <Screen
      isScrollable={false}
      header={<ScreenHeader title={t('reviewSheet.title')} />}
      footer={footer}
    >
      <SelfTestContext value={isSelfTestActive}>
        <SheetList
          groups={groups}
          titleLanguage={sheetType === 'keyPoints' ? explanationLanguage : language}
          renderEntry={renderEntry}
          header={listHeader}
          footer={lockedCount > 0 && <UnlockLink title={t(lockedKey, { count: lockedCount })} />}
          emptyState={
            <EmptyState icon={icon} message={t(lockedCount > 0 ? 'locked.allHidden' : emptyKey)} />
          }
        />
      </SelfTestContext>
    </Screen>
  );
}
