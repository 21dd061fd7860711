import { useLayoutEffect, useRef, type RefObject } from 'react';
import type { LayoutRectangle, ScrollView } from 'react-native';

import type { Language } from '../../utils/language';

/** `ratio` is the share of the section's height that is above the viewport. */
type ReadingPosition = { sectionIndex: number; ratio: number };

type ReadingPositionHandlers = {
  recordScrollOffset: (scrollOffset: number) => void;
  recordSectionLayout: (sectionIndex: number, layout: LayoutRectangle) => void;
};

/** Scrolls to the section at `initialIndex`, and keeps the position when `language` changes. */
export function useReadingPosition(
  scrollViewRef: RefObject<ScrollView | null>,
  initialIndex: number,
  language: Language,
): ReadingPositionHandlers {
  const scrollOffsetRef = useRef(0);
  const layoutsRef = useRef(new Map<number, LayoutRectangle>());
  // Applied at the next layout of its section.
  const pendingPositionRef = useRef<ReadingPosition | null>({
    sectionIndex: initialIndex,
    ratio: 0,
  });

  // Runs before the layout events of the new language, so the layouts are still the previous ones.
  useLayoutEffect(() => {
    layoutsRef.current.forEach(({ y, height }, sectionIndex) => {
      const ratio = (scrollOffsetRef.current - y) / height;
      if (ratio >= 0 && ratio < 1) pendingPositionRef.current = { sectionIndex, ratio };
    });
  }, [language]);

  function recordScrollOffset(scrollOffset: number): void {
    scrollOffsetRef.current = scrollOffset;
  }

  function recordSectionLayout(sectionIndex: number, layout: LayoutRectangle): void {
    layoutsRef.current.set(sectionIndex, layout);
    const position = pendingPositionRef.current;
    if (position?.sectionIndex !== sectionIndex) return;
    pendingPositionRef.current = null;
    scrollViewRef.current?.scrollTo({
      y: layout.y + position.ratio * layout.height,
      animated: false,
    });
  }

  return { recordScrollOffset, recordSectionLayout };
}
