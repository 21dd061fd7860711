import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { LessonAction } from './LessonAction';
import { LessonEnding } from './LessonEnding';
import { useContentLanguage } from '../../components/contentLanguage';
import { LessonReader } from '../../components/lesson/LessonReader';
import { SelfTestButton, SelfTestContext } from '../../components/markedText/selfTest';
import { ButtonRow } from '../../components/primitives/ButtonRow';
import { Screen } from '../../components/primitives/Screen';
import { Text } from '../../components/primitives/Text';
import { recordOpenedLesson } from '../../state/actions/settings';
import { useUnlockedBank } from '../../state/hooks';
import { useStores } from '../../state/storesContext';
import { findLesson } from '../../utils/content/lesson';
import type { ScreenProps } from '../navigation/routes';
import { ContentLanguageSwitch } from '../shared/ContentLanguageSwitch';
import { ScreenHeader } from '../shared/ScreenHeader';

export function LessonScreen({ route }: ScreenProps<'Lesson'>): ReactElement | null {
  const { lessonId, sectionId } = route.params;
  const { explanationLanguage } = useContentLanguage();
  const lesson = findLesson(useUnlockedBank(), lessonId);
  const [isSelfTestActive, setIsSelfTestActive] = useState(false);
  const [isBannerTitleVisible, setIsBannerTitleVisible] = useState(sectionId === undefined);
  const stores = useStores();
  useEffect(() => void recordOpenedLesson(stores, lessonId), [stores, lessonId]);
  if (!lesson) return null;

  const header = (
    <ScreenHeader
      trailing={
        <View style={styles.languageSwitch}>
          <ContentLanguageSwitch contentType="explanation" />
        </View>
      }
    >
      {!isBannerTitleVisible && (
        <Text variant="heading" isCentered numberOfLines={1} maxFontSizeMultiplier={1.3}>
          {lesson.title[explanationLanguage]}
        </Text>
      )}
    </ScreenHeader>
  );

  const footer = (
    <ButtonRow>
      <SelfTestButton isActive={isSelfTestActive} onChange={setIsSelfTestActive} />
      <LessonAction lesson={lesson} />
    </ButtonRow>
  );

  return (
    <Screen isScrollable={false} header={header} footer={footer}>
      <SelfTestContext value={isSelfTestActive}>
        <LessonReader
          lesson={lesson}
          language={explanationLanguage}
          initialSectionId={sectionId}
          onTitleVisibilityChange={setIsBannerTitleVisible}
        >
          <LessonEnding lesson={lesson} language={explanationLanguage} />
        </LessonReader>
      </SelfTestContext>
    </Screen>
  );
}

const styles = StyleSheet.create({ languageSwitch: { marginRight: 10 } });
