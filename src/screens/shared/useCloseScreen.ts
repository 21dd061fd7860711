import { useStackNavigation } from '../navigation/routes';

export function useCloseScreen(): () => void {
  const navigation = useStackNavigation();
  return () => {
    if (navigation.canGoBack()) navigation.goBack();
  };
}
