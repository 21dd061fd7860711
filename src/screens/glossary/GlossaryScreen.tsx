import { useState, type ReactElement } from 'react';

import { useContentLanguage } from '../../components/contentLanguage';
import { GlossaryFilter } from '../../components/glossary/GlossaryFilter';
import { GlossaryList } from '../../components/glossary/GlossaryList';
import { SelfTestButton, SelfTestContext } from '../../components/markedText/selfTest';
import { EmptyState } from '../../components/primitives/EmptyState';
import { Screen } from '../../components/primitives/Screen';
import { Text } from '../../components/primitives/Text';
import { useTranslation } from '../../components/translation';
import { useFullBank, useUnlockedBank } from '../../state/hooks';
import { groupTerms } from '../../utils/content/glossary';
import type { Term } from '../../utils/content/term';
import { ScreenHeader } from '../shared/ScreenHeader';
import { UnlockLink } from '../shared/UnlockLink';

export function GlossaryScreen(): ReactElement {
  const { t, language } = useTranslation();
  const { explanationLanguage } = useContentLanguage();
  const bank = useUnlockedBank();
  const fullBank = useFullBank();
  const [chapterId, setChapterId] = useState<number | null>(null);
  const [initial, setInitial] = useState<string | null>(null);
  const [isSelfTestActive, setIsSelfTestActive] = useState(false);

  const isInChapter = ({ sectionId }: Term): boolean =>
    chapterId === null ||
    fullBank.sectionsById.get(sectionId)?.lesson.topic.chapterId === chapterId;
  const terms = bank.terms.filter(isInChapter);
  const lockedCount = fullBank.terms.filter(isInChapter).length - terms.length;
  const groups = groupTerms(terms, explanationLanguage);
  const selectedGroup = groups.find((group) => group.initial === initial);

  function selectChapter(selectedChapterId: number | null): void {
    setChapterId(selectedChapterId);
    setInitial(null);
  }

  const listHeader = (
    <>
      {lockedCount > 0 && <UnlockLink title={t('glossary.lockedCount', { count: lockedCount })} />}
      {terms.length > 0 ? (
        <Text variant="caption" color="textMuted">
          {t('glossary.termCount', { count: (selectedGroup?.terms ?? terms).length })}
        </Text>
      ) : (
        <EmptyState icon="lock-closed" message={t('glossary.lockedChapter')} />
      )}
    </>
  );

  return (
    <Screen
      isScrollable={false}
      header={<ScreenHeader title={t('glossary.title')} />}
      footer={
        terms.length > 0 && (
          <SelfTestButton isActive={isSelfTestActive} onChange={setIsSelfTestActive} />
        )
      }
    >
      <GlossaryFilter
        label={t('glossary.chapterFilter')}
        allLabel={t('glossary.allChapters')}
        options={fullBank.chapters.map(({ id, title }) => ({ value: id, label: title[language] }))}
        selectedValue={chapterId}
        onSelect={selectChapter}
      />
      {groups.length > 1 && (
        <GlossaryFilter
          key={chapterId}
          label={t('glossary.initialFilter')}
          allLabel={t('glossary.allInitials')}
          options={groups.map((group) => ({ value: group.initial, label: group.initial }))}
          selectedValue={initial}
          onSelect={setInitial}
        />
      )}
      <SelfTestContext value={isSelfTestActive}>
        <GlossaryList
          key={`${chapterId}-${initial}`}
          groups={selectedGroup ? [selectedGroup] : groups}
          language={explanationLanguage}
          header={listHeader}
        />
      </SelfTestContext>
    </Screen>
  );
}
