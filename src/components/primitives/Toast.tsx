import { createContext, useContext, type ReactElement } from 'react';
import { View } from 'react-native';

import { FadeIn } from './FadeIn';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';
import type { ToastMessage } from '../../utils/toast';
import { createStylesHook } from '../theme/theme';
import { MIN_TARGET_SIZE, radius, spacing } from '../theme/tokens';

export const ToastContext = createContext<{ toast: ToastMessage; dismissToast: () => void } | null>(
  null,
);

const ICON_BY_TONE: Record<ToastMessage['tone'], IconName> = {
  success: 'checkmark-circle',
  info: 'information-circle',
  error: 'alert-circle',
};

/** Shows the toast of ToastContext, if there is one. A tap on its text dismisses it. */
export function Toast({ bottomInset }: { bottomInset: number }): ReactElement | null {
  const styles = useStyles();
  const context = useContext(ToastContext);
  if (!context) return null;

  const { text, tone, action } = context.toast;
  const foreground = tone === 'error' ? 'onPrimary' : 'onHero';
  return (
    <View style={[styles.position, { bottom: bottomInset + spacing.sm }]}>
      <FadeIn>
        <View style={[styles.toast, tone === 'error' && styles.errorToast]}>
          <Icon name={ICON_BY_TONE[tone]} color={foreground} />
          <Text
            role="alert"
            variant="bodyMedium"
            color={foreground}
            style={styles.text}
            onPress={context.dismissToast}
          >
            {text}
          </Text>
          {action && (
            <Touchable
              style={styles.action}
              onPress={() => {
                context.dismissToast();
                action.onPress();
              }}
            >
              <Text variant="label" color={tone === 'error' ? foreground : 'accent'}>
                {action.label}
              </Text>
            </Touchable>
          )}
        </View>
      </FadeIn>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  position: { position: 'absolute', left: spacing.xl, right: spacing.xl },
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
    borderRadius: radius.control,
    backgroundColor: colors.hero,
    boxShadow: '0 4px 16px #00000033',
  },
  errorToast: { backgroundColor: colors.danger },
  text: { flex: 1, paddingVertical: spacing.md },
  action: { justifyContent: 'center', minWidth: MIN_TARGET_SIZE, minHeight: MIN_TARGET_SIZE },
}));
