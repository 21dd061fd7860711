import { useDeferredValue, useRef, type ReactElement, type ReactNode } from 'react';
import {
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
  type LayoutChangeEvent,
} from 'react-native';

import { LessonBanner } from './LessonBanner';
import { LessonBlock } from './LessonBlock';
import type { Lesson, Section } from '../../utils/content/lesson';
import type { Language } from '../../utils/language';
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
  const { height: windowHeight } = useWindowDimensions();
  const scrollViewRef = useRef<ScrollView>(null);
  const hasScrolledRef = useRef(false);
  // The first render ends at the initial section, whose offset depends only on what precedes it.
  const isComplete = useDeferredValue(true, false);
  const initialIndex = lesson.sections.findIndex(({ id }) => id === initialSectionId);
  const sections = isComplete
    ? lesson.sections
    : lesson.sections.slice(0, Math.max(0, initialIndex) + 1);
  useAnnouncement(lesson.sections[initialIndex]?.title[language]);

  function scrollToSection({ nativeEvent }: LayoutChangeEvent): void {
    if (hasScrolledRef.current) return;
    hasScrolledRef.current = true;
    scrollViewRef.current?.scrollTo({ y: nativeEvent.layout.y, animated: false });
  }

  return (
    <ScrollView
      ref={scrollViewRef}
      contentContainerStyle={[styles.content, useContentPadding()]}
      onScroll={({ nativeEvent }) =>
        onTitleVisibilityChange(nativeEvent.contentOffset.y < TITLE_END_OFFSET)
      }
      scrollEventThrottle={16}
    >
      <LessonBanner lesson={lesson} language={language} />
      <MarkedText markup={lesson.introduction[language]} />
      {sections.map((section, sectionIndex) => (
        <View
          key={section.id}
          style={styles.section}
          onLayout={sectionIndex === initialIndex ? scrollToSection : undefined}
        >
          <SectionContent section={section} lesson={lesson} language={language} />
        </View>
      ))}
      {/* Without the spacer, the first render's height would clamp the scroll offset. */}
      {isComplete ? children : <View style={{ height: windowHeight }} />}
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
  content: { gap: spacing.md },
  section: { gap: spacing.md, paddingTop: spacing.md },
});
