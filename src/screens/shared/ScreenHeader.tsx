import type { ComponentProps, ReactElement } from 'react';

import { useCloseScreen } from './useCloseScreen';
import { Header } from '../../components/primitives/Header';

export function ScreenHeader(props: Omit<ComponentProps<typeof Header>, 'onBack'>): ReactElement {
  return <Header {...props} onBack={useCloseScreen()} />;
}
