import glossary1 from '../../../assets/content/chapter-1/glossary.json';
import lessons1 from '../../../assets/content/chapter-1/lessons.json';
import papers1 from '../../../assets/content/chapter-1/papers.json';
import questions1 from '../../../assets/content/chapter-1/questions.json';
import glossary2 from '../../../assets/content/chapter-2/glossary.json';
import lessons2 from '../../../assets/content/chapter-2/lessons.json';
import papers2 from '../../../assets/content/chapter-2/papers.json';
import questions2 from '../../../assets/content/chapter-2/questions.json';
import glossary3 from '../../../assets/content/chapter-3/glossary.json';
import lessons3 from '../../../assets/content/chapter-3/lessons.json';
import papers3 from '../../../assets/content/chapter-3/papers.json';
import questions3 from '../../../assets/content/chapter-3/questions.json';
import glossary4 from '../../../assets/content/chapter-4/glossary.json';
import lessons4 from '../../../assets/content/chapter-4/lessons.json';
import papers4 from '../../../assets/content/chapter-4/papers.json';
import questions4 from '../../../assets/content/chapter-4/questions.json';
import glossary5 from '../../../assets/content/chapter-5/glossary.json';
import lessons5 from '../../../assets/content/chapter-5/lessons.json';
import papers5 from '../../../assets/content/chapter-5/papers.json';
import questions5 from '../../../assets/content/chapter-5/questions.json';
import glossary6 from '../../../assets/content/chapter-6/glossary.json';
import lessons6 from '../../../assets/content/chapter-6/lessons.json';
import papers6 from '../../../assets/content/chapter-6/papers.json';
import questions6 from '../../../assets/content/chapter-6/questions.json';
import chapters from '../../../assets/content/chapters.json';
import type { Content } from '../../utils/content/bankValidation';

export const bundledContent: Content = {
  chapters,
  questions: [questions1, questions2, questions3, questions4, questions5, questions6].flat(),
  paperQuestions: [papers1, papers2, papers3, papers4, papers5, papers6].flat(),
  lessons: [lessons1, lessons2, lessons3, lessons4, lessons5, lessons6].flat(),
  glossary: [glossary1, glossary2, glossary3, glossary4, glossary5, glossary6].flat(),
};
