import { useStackNavigation } from '../navigation/routes';

export function useCloseScreen(): () => void {
  const navigation = useStackNavigation();
  return () => {
    // Without the focus check, the second tap of a double tap would close the screen underneath.
    if (navigation.isFocused() && navigation.canGoBack()) navigation.goBack();
  };
}
