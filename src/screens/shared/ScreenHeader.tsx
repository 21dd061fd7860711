import type { ComponentProps, ReactElement } from 'react';

import { Header } from '../../components/primitives/Header';
import { useStackNavigation } from '../navigation/routes';

export function ScreenHeader(props: Omit<ComponentProps<typeof Header>, 'onBack'>): ReactElement {
  const navigation = useStackNavigation();

  function closeScreen(): void {
    // The second tap of a double tap would close the screen underneath.
    if (navigation.isFocused()) navigation.goBack();
  }

  return <Header {...props} onBack={closeScreen} />;
}
