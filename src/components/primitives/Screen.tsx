import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { BottomInsetContext, ScrollArea } from './ScrollArea';
import { Toast } from './Toast';
import { createStylesHook } from '../theme/theme';
import { MAX_CONTENT_WIDTH, spacing } from '../theme/tokens';

type ScreenProps = {
  children?: ReactNode;
  header?: ReactNode;
  /** Pinned above the safe area and the keyboard. */
  footer?: ReactNode;
  /** Drawn over the whole screen. */
  overlay?: ReactNode;
  /** False when the content is a list that scrolls itself. */
  isScrollable?: boolean;
  /** Each new value scrolls the content to the top. */
  pageIndex?: number;
};

/** Owns the safe areas, scrolling, keyboard avoidance and the toast's position. */
export function Screen({
  children,
  header,
  footer,
  overlay,
  isScrollable = true,
  pageIndex,
}: ScreenProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const contentBottomInset = footer ? 0 : insets.bottom;
  return (
    <KeyboardAvoidingView
      // `height` keeps the first height that it measured, and never settles after split screen.
      behavior="padding"
      // The keyboard covers the bottom inset. The header is inside this view and needs no offset.
      keyboardVerticalOffset={-insets.bottom}
      style={styles.screen}
    >
      <View
        style={[
          styles.column,
          { paddingTop: insets.top, paddingLeft: insets.left, paddingRight: insets.right },
        ]}
      >
        {header}
        <View style={styles.body}>
          <BottomInsetContext value={contentBottomInset}>
            {isScrollable ? <ScrollArea pageIndex={pageIndex}>{children}</ScrollArea> : children}
          </BottomInsetContext>
          <Toast bottomInset={contentBottomInset} />
        </View>
        {footer && (
          <View style={[styles.footer, { paddingBottom: insets.bottom + spacing.md }]}>
            {footer}
          </View>
        )}
      </View>
      {overlay}
    </KeyboardAvoidingView>
  );
}

const useStyles = createStylesHook((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  column: { flex: 1, alignSelf: 'center', width: '100%', maxWidth: MAX_CONTENT_WIDTH },
  body: { flex: 1 },
  footer: { gap: spacing.sm, paddingHorizontal: spacing.xl, paddingTop: spacing.md },
}));
