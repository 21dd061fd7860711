import IosDateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import type { ReactNode } from 'react';
import { Platform, StyleSheet } from 'react-native';

import { DialogPicker } from './DialogPicker';
import type { DateTimePickerProps } from './platformComponents';
import { usePressGuard } from '../primitives/pressGuardContext';
import { useTheme } from '../theme/theme';
import { useTranslation } from '../translation';

/** Android has a system dialog. iOS has an inline wheel, which the app's own dialog holds. */
export function NativeDateTimePicker(props: DateTimePickerProps): ReactNode {
  const { mode, value, minimumDate, onConfirm, children } = props;
  const { isDark } = useTheme();
  const { language } = useTranslation();
  const { blockPresses } = usePressGuard();

  if (Platform.OS === 'android') {
    return children(() =>
      DateTimePickerAndroid.open({
        mode,
        value,
        minimumDate,
        // The tap that closes the system dialog does not pass through the press guard.
        onDismiss: blockPresses,
        onValueChange: (_event, date) => {
          blockPresses();
          onConfirm(date);
        },
      }),
    );
  }
  return (
    <DialogPicker
      {...props}
      renderInput={(draftDate, setDraftDate) => (
        <IosDateTimePicker
          display="spinner"
          mode={mode}
          value={draftDate}
          minimumDate={minimumDate}
          locale={language}
          themeVariant={isDark ? 'dark' : 'light'}
          onValueChange={(_event, date) => setDraftDate(date)}
          style={styles.wheel}
        />
      )}
    />
  );
}

const styles = StyleSheet.create({ wheel: { alignSelf: 'center' } });
