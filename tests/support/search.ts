import { fireEvent, screen } from '@testing-library/react-native';

import { waitForIdle } from './renderApp';

export async function typeQuery(query: string) {
  fireEvent.changeText(screen.getByRole('searchbox'), query);
  await waitForIdle();
}
