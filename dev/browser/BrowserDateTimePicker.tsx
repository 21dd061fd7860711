import { isValid } from 'date-fns/isValid';
import type { ReactElement } from 'react';

import { DialogPicker } from '../../src/components/platform/DialogPicker';
import type { DateTimePickerProps } from '../../src/components/platform/platformComponents';
import { useTheme } from '../../src/components/theme/theme';
import { radius, spacing } from '../../src/components/theme/tokens';
import { getLocalDay, parseLocalDay } from '../../src/utils/localDay';
import { formatReminderTime, getFireDate } from '../../src/utils/reminderTime';

export function BrowserDateTimePicker(props: DateTimePickerProps): ReactElement {
  const { mode, title, value, minimumDate } = props;
  const { colors, isDark } = useTheme();

  function parseInput(text: string): Date {
    return mode === 'date' ? parseLocalDay(text) : getFireDate(getLocalDay(value), text);
  }

  return (
    <DialogPicker
      {...props}
      renderInput={(_draftDate, setDraftDate) => (
        <input
          required
          type={mode}
          aria-label={title}
          min={minimumDate && getLocalDay(minimumDate)}
          defaultValue={mode === 'date' ? getLocalDay(value) : formatReminderTime(value)}
          onChange={({ target }) => {
            const date = parseInput(target.value);
            if (target.validity.valid && isValid(date)) setDraftDate(date);
          }}
          style={{
            padding: spacing.lg,
            border: `1px solid ${colors.border}`,
            borderRadius: radius.control,
            background: colors.background,
            color: colors.text,
            colorScheme: isDark ? 'dark' : 'light',
            font: '20px system-ui',
          }}
        />
      )}
    />
  );
}
