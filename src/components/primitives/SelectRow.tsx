import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { Button } from './Button';
import { RowCard } from './Card';
import { Dialog } from './Dialog';
import type { IconName } from './Icon';
import { IconRow } from './IconRow';
import { ListRow } from './ListRow';
import { SelectionMark } from './SelectionMark';
import { Text } from './Text';
import { useTranslation } from '../translation';

type SelectRowProps<Value> = {
  icon: IconName;
  title: string;
  /** Shown in the dialog, under the options. */
  note?: string;
  options: { value: Value; label: string; caption?: string }[];
  selectedValue: Value;
  onSelect: (value: Value) => unknown;
};

/** A row that shows the selected option, and opens a dialog of all of them. */
export function SelectRow<Value extends string>({
  icon,
  title,
  note,
  options,
  selectedValue,
  onSelect,
}: SelectRowProps<Value>): ReactElement {
  const { t } = useTranslation();
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const closeDialog = (): void => setIsDialogOpen(false);

  function selectValue(value: Value): unknown {
    closeDialog();
    return onSelect(value);
  }

  return (
    <>
      <IconRow
        hasChevron
        icon={icon}
        title={title}
        value={options.find(({ value }) => value === selectedValue)?.label}
        onPress={() => setIsDialogOpen(true)}
      />
      {isDialogOpen && (
        <Dialog
          title={title}
          onDismiss={closeDialog}
          actions={<Button variant="secondary" label={t('common.cancel')} onPress={closeDialog} />}
        >
          <View role="radiogroup" aria-label={title}>
            <RowCard>
              {options.map(({ value, label, caption }) => (
                <ListRow
                  key={value}
                  role="radio"
                  aria-checked={value === selectedValue}
                  trailing={<SelectionMark isSelected={value === selectedValue} />}
                  onPress={() => selectValue(value)}
                >
                  <Text variant="option">{label}</Text>
                  {caption !== undefined && (
                    <Text variant="caption" color="textMuted">
                      {caption}
                    </Text>
                  )}
                </ListRow>
              ))}
            </RowCard>
          </View>
          {note !== undefined && (
            <Text variant="caption" color="textMuted">
              {note}
            </Text>
          )}
        </Dialog>
      )}
    </>
  );
}
