import { fireEvent, screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';

import { pressButton } from './interactions';
import { renderApp, waitForIdle } from './renderApp';
import { getTestBank } from './testContent';
import type { DeviceOptions } from './testDevice';
import type { Block } from '../../src/utils/content/block';

/** Opens the app, then chapter 1, then the lesson `title`. */
export async function renderLesson(title = 'Lesson 1-1', options: DeviceOptions = {}) {
  const device = await renderApp(options);
  await pressButton(/^Fermentation basics,/);
  await pressButton(title);
  return device;
}

/** True when the text's glyphs have the color of their background. */
export function isTextMasked(text: string) {
  const element = screen.getByText(text, { includeHiddenElements: true });
  const { color, backgroundColor } = StyleSheet.flatten(element.props.style);
  return color === backgroundColor;
}

export async function pressLink(name: string) {
  fireEvent.press(screen.getAllByRole('link', { name })[0]!);
  await waitForIdle();
}

/** Overrides for lesson-1-1 that put `blocks` in its first section. */
export function createLessonOverrides(blocks: Block[]) {
  const [firstSection, secondSection] = getTestBank().lessons[0]!.sections;
  return { 'lesson-1-1': { sections: [{ ...firstSection, blocks }, secondSection] } };
}

export function createLocalizedText(text: string) {
  return { en: text, ja: text };
}
