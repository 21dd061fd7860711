import {
  createContext,
  useCallback,
  useContext,
  useEffect,
  useLayoutEffect,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { ScrollView, StyleSheet, View, type LayoutRectangle, type ViewStyle } from 'react-native';

import { useTheme } from '../theme/theme';
import { spacing } from '../theme/tokens';

/** The part of the bottom safe area that scrolling content must clear. Screen provides it. */
export const BottomInsetContext = createContext(0);

type RevealLayout = (layout: Pick<LayoutRectangle, 'y' | 'height'>) => void;

const RevealLayoutContext = createContext<RevealLayout | null>(null);

export function useContentPadding(): ViewStyle {
  const paddingBottom = spacing.lg + useContext(BottomInsetContext);
  return { paddingHorizontal: spacing.xl, paddingTop: spacing.xs, paddingBottom };
}

type ScrollAreaProps = { pageIndex?: number; children: ReactNode };

export function ScrollArea({ pageIndex, children }: ScrollAreaProps): ReactElement {
  const { isReducedMotion } = useTheme();
  const scrollViewRef = useRef<ScrollView>(null);
  const scrollOffsetRef = useRef(0);
  const [viewportHeight, setViewportHeight] = useState<number>();

  useLayoutEffect(() => {
    if (scrollOffsetRef.current === 0) return;
    scrollViewRef.current?.scrollTo({ y: 0, animated: false });
    scrollOffsetRef.current = 0;
  }, [pageIndex]);

  const revealLayout = useCallback<RevealLayout>(
    ({ y, height }) => {
      if (!viewportHeight) return;
      // A target taller than the viewport is aligned by its top edge.
      const targetOffset = Math.min(y - spacing.xs, y + height + spacing.md - viewportHeight);
      if (targetOffset > scrollOffsetRef.current) {
        scrollViewRef.current?.scrollTo({ y: targetOffset, animated: !isReducedMotion });
        scrollOffsetRef.current = targetOffset;
      }
    },
    [viewportHeight, isReducedMotion],
  );

  return (
    <ScrollView
      ref={scrollViewRef}
      contentContainerStyle={[styles.content, useContentPadding()]}
      keyboardShouldPersistTaps="handled"
      onLayout={(event) => setViewportHeight(event.nativeEvent.layout.height)}
      onScroll={(event) => {
        scrollOffsetRef.current = event.nativeEvent.contentOffset.y;
      }}
      // Above 16, Android drops the last events of a scroll, which leaves scrollOffsetRef stale.
      scrollEventThrottle={16}
    >
      <RevealLayoutContext value={revealLayout}>{children}</RevealLayoutContext>
    </ScrollView>
  );
}

/** Returns a function that scrolls down until a range of the content is in view. */
export function useRevealLayout(): RevealLayout | null {
  return useContext(RevealLayoutContext);
}

type ScrollTargetProps = { isActive?: boolean; children: ReactNode };

/**
 * While active, scrolls itself into view when it or the viewport resizes, as the keyboard makes
 * it do. It must be a direct child of the scrolling content, since its layout is parent-relative.
 */
export function ScrollTarget({ isActive = true, children }: ScrollTargetProps): ReactElement {
  const revealLayout = useRevealLayout();
  const [layout, setLayout] = useState<LayoutRectangle>();

  useEffect(() => {
    if (isActive && layout) revealLayout?.(layout);
  }, [isActive, layout, revealLayout]);

  return <View onLayout={(event) => setLayout(event.nativeEvent.layout)}>{children}</View>;
}

const styles = StyleSheet.create({ content: { flexGrow: 1, gap: spacing.md } });
