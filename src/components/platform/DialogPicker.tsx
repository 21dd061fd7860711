import { useState, type ReactElement } from 'react';

import type { DateTimePickerProps } from './platformComponents';
import { ConfirmActions, Dialog } from '../primitives/Dialog';
import { useTranslation } from '../translation';

type DialogPickerProps = DateTimePickerProps & {
  renderInput: (draftDate: Date, setDraftDate: (date: Date) => void) => ReactElement;
};

/** Wraps an input that reports every change, so that only "Done" confirms a value. */
export function DialogPicker({
  title,
  value,
  onConfirm,
  children,
  renderInput,
}: DialogPickerProps): ReactElement {
  const { t } = useTranslation();
  const [draftDate, setDraftDate] = useState<Date | null>(null);
  const closeDialog = (): void => setDraftDate(null);
  return (
    <>
      {children(() => setDraftDate(value))}
      {draftDate && (
        <Dialog
          title={title}
          onDismiss={closeDialog}
          actions={
            <ConfirmActions
              confirmLabel={t('common.done')}
              onCancel={closeDialog}
              onConfirm={() => {
                closeDialog();
                onConfirm(draftDate);
              }}
            />
          }
        >
          {renderInput(draftDate, setDraftDate)}
        </Dialog>
      )}
    </>
  );
}
