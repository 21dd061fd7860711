import { useState, type ReactNode } from 'react';

import type { DateTimePickerProps } from '../src/components/platform/platformComponents';

/** Throws while rendering once it is opened, which shows the app's recovery screen. */
export function FaultyDateTimePicker({ children }: DateTimePickerProps): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  if (isOpen) throw new Error('Injected fault: renderFault=picker');
  return children(() => setIsOpen(true));
}
