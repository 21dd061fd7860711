import { useRef, type ReactElement, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { LessonBanner } from './LessonBanner';
import { LessonBlock } from './LessonBlock';
import { useReadingPosition } from './useReadingPosition';
import type { Lesson, Section } from '../../utils/content/lesson';
import type { Language } from '../../utils/language';
import { LanguageScope } from '../contentLanguage';
import { MarkedText } from '../markedText/MarkedText';
import { useContentPadding } from '../primitives/ScrollArea';
import { Text } from '../primitives/Text';
import { spacing } from '../theme/tokens';
import { useAnnouncement } from '../useAnnouncement';

/** The scroll offset at which the banner's title has left the viewport. */
const TITLE_END_OFFSET = 90;

type LessonReaderProps = {
  lesson: Lesson;
  language: Language;
  initialSectionId?: string;
  onTitleVisibilityChange: (isVisible: boolean) => void;
  /** Shown after the last section. */
  children: ReactNode;
};

/** The lesson's scrolling text. Its Screen needs `isScrollable={false}`. */
export function LessonReader({
  lesson,
  language,
  initialSectionId,
  onTitleVisibilityChange,
  children,
}: LessonReaderProps): ReactElement {
  const scrollViewRef = useRef<ScrollView>(null);
  const initialIndex = lesson.sections.findIndex(({ id }) => id === initialSectionId);
  useAnnouncement(lesson.sections[initialIndex]?.title[language]);
  const { recordScrollOffset, recordSectionLayout } = useReadingPosition(
    scrollViewRef,
    initialIndex,
    language,
  );

  return (
    <ScrollView
      ref={scrollViewRef}
      contentContainerStyle={useContentPadding()}
      onScroll={({ nativeEvent: { contentOffset } }) => {
        recordScrollOffset(contentOffset.y);
        onTitleVisibilityChange(contentOffset.y < TITLE_END_OFFSET);
      }}
      scrollEventThrottle={16}
    >
      <LanguageScope language={language}>
        <View style={styles.introduction}>
          <LessonBanner lesson={lesson} language={language} />
          <MarkedText markup={lesson.introduction[language]} />
        </View>
        {lesson.sections.map((section, sectionIndex) => (
          <View
            key={section.id}
            style={styles.section}
            onLayout={({ nativeEvent }) => recordSectionLayout(sectionIndex, nativeEvent.layout)}
          >
            <SectionContent section={section} lesson={lesson} language={language} />
          </View>
        ))}
      </LanguageScope>
      <View
        style={styles.ending}
        onLayout={({ nativeEvent }) =>
          recordSectionLayout(lesson.sections.length, nativeEvent.layout)
        }
      >
        {children}
      </View>
    </ScrollView>
  );
}

type SectionContentProps = { section: Section; lesson: Lesson; language: Language };

function SectionContent({ section, lesson, language }: SectionContentProps): ReactElement {
  return (
    <>
      <Text role="heading" variant="heading" maxFontSizeMultiplier={1.8}>
        {section.title[language]}
      </Text>
      {section.blocks.map((block, blockIndex) => (
        <LessonBlock key={blockIndex} block={block} lesson={lesson} language={language} />
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  introduction: { gap: spacing.md },
  section: { gap: spacing.md, marginTop: spacing.md, paddingTop: spacing.md },
  ending: { gap: spacing.md, paddingTop: spacing.md },
});
