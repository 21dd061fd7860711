import type { Locator, Page } from '@playwright/test';
import type { TFunction } from 'i18next';

import type { Scenario } from '../../dev/scenario';
import { loadBank } from '../../src/state/bank';
import { createI18n } from '../../src/state/i18n';
import { bundledContent } from '../../src/state/services/bundledContent';
import { serializeBackup } from '../../src/utils/backup/backupFile';
import {
  CHOICE_INDEXES,
  getChoiceText,
  type Bank,
  type Question,
} from '../../src/utils/content/bank';
import { stripMarkup } from '../../src/utils/content/markup';
import type { Language } from '../../src/utils/language';
import {
  DOUBLE_TAP_TIMEOUT_MS,
  isWithinDoubleTapRadius,
  type Point,
} from '../../src/utils/pressGuard';
import type { StudyData } from '../../src/utils/study/studyData';

/** Operates the browser preview by role and label, for the tests, screenshots and benchmark. */
export class PreviewApp {
  readonly page: Page;
  readonly t: TFunction;
  readonly language: Language;
  readonly baseScenario: Partial<Scenario>;
  readonly bank: Bank = loadBank(bundledContent);
  private lastPressPoint: Point | undefined;

  /** `language` must match the browser's locale. `baseScenario` applies to every launch. */
  constructor(page: Page, language: Language = 'en', baseScenario: Partial<Scenario> = {}) {
    this.baseScenario = baseScenario;
    this.page = page;
    this.t = createI18n(language).t;
    this.language = language;
  }

  async launchApp(scenario: Partial<Scenario> = {}): Promise<void> {
    const entries = Object.entries({ ...this.baseScenario, ...scenario }).map(([name, value]) => [
      name,
      String(value),
    ]);
    await this.page.goto(`/?${new URLSearchParams(entries)}`);
    await this.page.getByRole('heading').first().waitFor();
    if (scenario.ownedProductId && scenario.purchaseResult !== 'offline') {
      const lockedLabel = this.t('chapter.lockedLabel', { title: this.getChapterTitle(2) });
      await this.getButton(lockedLabel).waitFor({ state: 'hidden' });
    }
  }

  getButton(name: string): Locator {
    return this.page.getByRole('button', { name, exact: true });
  }

  /** A row's name also has its details, so this matches by substring. */
  getRow(text: string): Locator {
    return this.page.getByRole('button', { name: text }).last();
  }

  /** Covered screens stay mounted, so this leaves out hidden text. */
  getText(text: string | RegExp): Locator {
    return this.page.getByText(text, { exact: true }).filter({ visible: true });
  }

  /** Use instead of `click`: near the previous press, it first waits out the double-tap timeout. */
  async pressControl(control: Locator): Promise<void> {
    const point = await this.getCenterPoint(control);
    if (this.lastPressPoint && isWithinDoubleTapRadius(point, this.lastPressPoint)) {
      await this.page.waitForTimeout(DOUBLE_TAP_TIMEOUT_MS);
    }
    await control.click();
    this.lastPressPoint = point;
  }

  /** Waits until `control` is enabled, stable and scrolled into view. */
  async getCenterPoint(control: Locator): Promise<Point> {
    await control.click({ trial: true });
    return control.evaluate((element) => {
      const { x, y, width, height } = element.getBoundingClientRect();
      return { x: x + width / 2, y: y + height / 2 };
    });
  }

  async pressButton(name: string): Promise<void> {
    await this.pressControl(this.getButton(name));
  }

  async pressRow(text: string): Promise<void> {
    await this.pressControl(this.getRow(text));
  }

  /** A switch reports no coordinates, so the double-tap timeout applies at every point. */
  async toggleSwitch(): Promise<void> {
    const control = this.page.getByRole('switch');
    await control.waitFor();
    await this.page.waitForTimeout(DOUBLE_TAP_TIMEOUT_MS);
    await control.click();
    await this.page.waitForTimeout(DOUBLE_TAP_TIMEOUT_MS);
  }

  async goBack(): Promise<void> {
    await this.pressControl(
      this.getButton(this.t('common.goBack')).or(this.getButton(this.t('common.close'))),
    );
  }

  async openChapter(chapterId: number): Promise<void> {
    await this.pressRow(this.getChapterTitle(chapterId));
  }

  getChapterTitle(chapterId: number): string {
    const chapter = this.bank.chapters[chapterId - 1];
    if (!chapter) throw new RangeError(`chapterId must be 1-6, received ${chapterId}`);
    return chapter.title[this.language];
  }

  getChoiceList(): Locator {
    return this.page.getByLabel(this.t('question.choices'), { exact: true });
  }

  async getDisplayedQuestion(): Promise<Question> {
    await this.getChoiceList().waitFor();
    const headings = await this.page.getByRole('heading').allTextContents();
    const question = [...this.bank.questionsById.values()].find((entry) =>
      headings.includes(stripMarkup(entry[this.language].stem)),
    );
    if (!question) throw new Error(`No stem among the headings: ${headings.join(' | ')}`);
    return question;
  }

  async getChoice(isCorrect: boolean): Promise<Locator> {
    const question = await this.getDisplayedQuestion();
    const choiceIndex = (question.correctIndex + (isCorrect ? 0 : 1)) % CHOICE_INDEXES.length;
    return this.getChoiceList().getByLabel(getChoiceText(question[this.language], choiceIndex), {
      exact: true,
    });
  }

  async pressChoice(isCorrect: boolean): Promise<void> {
    await this.pressControl(await this.getChoice(isCorrect));
  }

  /** Presses "Next" and waits until the question counter has changed or gone. */
  async pressNext(): Promise<void> {
    const nextButton = this.getButton(this.t('common.next'));
    await nextButton.waitFor();
    const name = (await this.page.getByRole('progressbar').getAttribute('aria-label')) ?? '';
    await this.pressControl(nextButton);
    await this.page.getByRole('progressbar', { name, exact: true }).waitFor({ state: 'hidden' });
  }

  async answerQuestions(questionCount: number, isCorrect: boolean): Promise<void> {
    for (let index = 0; index < questionCount; index += 1) {
      await this.pressChoice(isCorrect);
      await this.pressNext();
    }
  }

  async pickDate(rowTitle: string, localDay: string): Promise<void> {
    await this.pressControl(this.page.getByRole('button', { name: rowTitle }).first());
    await this.page.locator('input[type=date]').fill(localDay);
    await this.pressButton(this.t('common.done'));
  }

  /** Returns the path of the downloaded file. */
  async saveBackup(): Promise<string> {
    const download = this.page.waitForEvent('download');
    await this.pressRow(this.t('backup.save'));
    return (await download).path();
  }

  async pickBackup(file: Parameters<Locator['setInputFiles']>[0]): Promise<void> {
    const fileChooser = this.page.waitForEvent('filechooser');
    await this.pressRow(this.t('backup.load'));
    await (await fileChooser).setFiles(file);
  }

  /** Imports `studyData` as a backup, then launches again on Home. */
  async launchWithStudyData(scenario: Partial<Scenario>, studyData: StudyData): Promise<void> {
    const fileText = serializeBackup({ ...studyData, createdAt: '2027-01-01T00:00:00.000Z' });
    await this.launchApp(scenario);
    await this.pressButton(this.t('settings.title'));
    await this.pickBackup({
      name: 'backup.json',
      mimeType: 'application/json',
      buffer: Buffer.from(fileText),
    });
    await this.pressButton(this.t('backup.replace'));
    await this.getText(this.t('backup.imported')).waitFor();
    await this.launchApp();
  }
}
