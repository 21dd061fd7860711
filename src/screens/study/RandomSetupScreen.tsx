import type { ReactElement } from 'react';

import { ChapterArt } from '../../components/illustrations/ChapterArt';
import { Button } from '../../components/primitives/Button';
import { RowCard } from '../../components/primitives/Card';
import { ListRow } from '../../components/primitives/ListRow';
import { Screen } from '../../components/primitives/Screen';
import { SectionHeader } from '../../components/primitives/SectionHeader';
import { SegmentedControl } from '../../components/primitives/SegmentedControl';
import { SelectionMark } from '../../components/primitives/SelectionMark';
import { Text } from '../../components/primitives/Text';
import { useTranslation } from '../../components/translation';
import { useEntitlementFlags, useUnlockedBank } from '../../state/hooks';
import { useRandomOptions } from '../../state/useRandomOptions';
import { getRandomPoolIds, RANDOM_SET_SIZES } from '../../utils/study/studySource';
import { ScreenHeader } from '../shared/ScreenHeader';
import { UnlockLink } from '../shared/UnlockLink';
import { useStudyNavigation } from '../shared/useStudyNavigation';

export function RandomSetupScreen(): ReactElement {
  const { t, language } = useTranslation();
  const { startQuiz } = useStudyNavigation();
  const { unlockAll } = useEntitlementFlags();
  const bank = useUnlockedBank();
  const [{ setSize, excludedChapterIds }, saveOptions] = useRandomOptions();
  const chapterIds = bank.chapters
    .map(({ id }) => id)
    .filter((id) => !excludedChapterIds.includes(id));
  const poolSize = getRandomPoolIds(bank, chapterIds).length;

  function toggleChapter(chapterId: number): void {
    saveOptions({
      setSize,
      excludedChapterIds: chapterIds.includes(chapterId)
        ? [...excludedChapterIds, chapterId]
        : excludedChapterIds.filter((id) => id !== chapterId),
    });
  }

  const footer = (
    <Button
      label={
        poolSize > 0
          ? t('random.start', { count: Math.min(setSize, poolSize) })
          : t('random.chooseChapter')
      }
      isDisabled={poolSize === 0}
      onPress={() => startQuiz({ type: 'random', chapterIds, setSize })}
    />
  );

  return (
    <Screen header={<ScreenHeader title={t('random.title')} />} footer={footer}>
      <SectionHeader title={t('random.setSize')} />
      <SegmentedControl
        label={t('random.setSize')}
        options={RANDOM_SET_SIZES}
        selectedOption={setSize}
        onSelect={(size) => saveOptions({ setSize: size, excludedChapterIds })}
      />
      <SectionHeader
        title={t('random.chapters')}
        detail={t('random.poolSize', { count: poolSize })}
      />
      <RowCard>
        {bank.chapters.map(({ id, title }) => (
          <ListRow
            key={id}
            role="checkbox"
            aria-checked={chapterIds.includes(id)}
            leading={<ChapterArt chapterId={id} size={48} />}
            trailing={<SelectionMark isSelected={chapterIds.includes(id)} />}
            onPress={() => toggleChapter(id)}
          >
            <Text variant="bodyStrong">{title[language]}</Text>
          </ListRow>
        ))}
      </RowCard>
      {!unlockAll && <UnlockLink title={t('random.unlock')} />}
    </Screen>
  );
}
