import chapters from '../../assets/content/chapters.json';
import enChapter1 from '../../assets/content/en/chapter-1.json';
import enChapter2 from '../../assets/content/en/chapter-2.json';
import enChapter3 from '../../assets/content/en/chapter-3.json';
import enChapter4 from '../../assets/content/en/chapter-4.json';
import enChapter5 from '../../assets/content/en/chapter-5.json';
import enChapter6 from '../../assets/content/en/chapter-6.json';
import jaChapter1 from '../../assets/content/ja/chapter-1.json';
import jaChapter2 from '../../assets/content/ja/chapter-2.json';
import jaChapter3 from '../../assets/content/ja/chapter-3.json';
import jaChapter4 from '../../assets/content/ja/chapter-4.json';
import jaChapter5 from '../../assets/content/ja/chapter-5.json';
import jaChapter6 from '../../assets/content/ja/chapter-6.json';
import japaneseChapters from '../../assets/content/ja/chapters.json';
import type { Bank } from '../utils/bank';
import { parseBanks, type BankContent } from '../utils/bankValidation';
import type { Language } from '../utils/language';

export const bundledContent: BankContent = {
  chapters,
  questions: [enChapter1, enChapter2, enChapter3, enChapter4, enChapter5, enChapter6].flat(),
  japaneseChapters,
  japaneseQuestions: [
    jaChapter1,
    jaChapter2,
    jaChapter3,
    jaChapter4,
    jaChapter5,
    jaChapter6,
  ].flat(),
};

export function loadBanks(content: BankContent): Record<Language, Bank> {
  return parseBanks(content, ({ questionId, language, cause }) => {
    const subject = language === 'en' ? 'question' : 'the translation of question';
    console.warn(`Excluded ${subject} ${questionId} (${language}): ${cause}`);
  });
}
