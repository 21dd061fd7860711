import { fireEvent, screen } from '@testing-library/react-native';

import { waitForIdle } from './renderApp';

// Jest computes no layout, so tests supply the native measurements and assert the response.

export type TestElement = ReturnType<typeof screen.getByText>;

export function listAncestors(element: TestElement): TestElement[] {
  return element.parent ? [element.parent, ...listAncestors(element.parent)] : [];
}

export function findAncestor(element: TestElement, componentType: unknown) {
  return listAncestors(element).find((ancestor) => ancestor.type === componentType);
}

/** The event goes to the nearest onLayout handler at or above `element`. */
export async function reportLayout(element: TestElement, y: number, height: number) {
  const nativeEvent = { layout: { x: 0, y, width: 375, height } };
  fireEvent(element, 'layout', { nativeEvent, persist: () => {} });
  await waitForIdle();
}
