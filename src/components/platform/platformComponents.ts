import { createContext, useContext, type ComponentType, type ReactNode } from 'react';

export type AdSlotProps = {
  /** The ad stays hidden until it calls this. */
  onLoad: () => void;
  onError: () => void;
  onOpenUnlock: () => void;
};

export type DateTimePickerProps = {
  mode: 'date' | 'time';
  title: string;
  value: Date;
  minimumDate?: Date;
  onConfirm: (date: Date) => void;
  /** Renders the control that opens the picker. */
  children: (openPicker: () => void) => ReactNode;
};

/** The components that an entry point hands in. */
export type PlatformComponents = {
  AdSlot: ComponentType<AdSlotProps>;
  DateTimePicker: ComponentType<DateTimePickerProps>;
};

export const PlatformComponentsContext = createContext<PlatformComponents | null>(null);

export function usePlatformComponents(): PlatformComponents {
  const components = useContext(PlatformComponentsContext);
  if (!components) {
    throw new Error(
      'usePlatformComponents must be called under a PlatformComponentsContext provider',
    );
  }
  return components;
}
