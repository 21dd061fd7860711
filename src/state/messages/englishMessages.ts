import backup from '../../../assets/locales/en/backup.json';
import chapter from '../../../assets/locales/en/chapter.json';
import common from '../../../assets/locales/en/common.json';
import exam from '../../../assets/locales/en/exam.json';
import home from '../../../assets/locales/en/home.json';
import lesson from '../../../assets/locales/en/lesson.json';
import progress from '../../../assets/locales/en/progress.json';
import purchase from '../../../assets/locales/en/purchase.json';
import quiz from '../../../assets/locales/en/quiz.json';
import report from '../../../assets/locales/en/report.json';
import result from '../../../assets/locales/en/result.json';
import search from '../../../assets/locales/en/search.json';
import settings from '../../../assets/locales/en/settings.json';
import studySet from '../../../assets/locales/en/studySet.json';

export const englishMessages = {
  ...backup,
  ...chapter,
  ...common,
  ...exam,
  ...home,
  ...lesson,
  ...progress,
  ...purchase,
  ...quiz,
  ...report,
  ...result,
  ...search,
  ...settings,
  ...studySet,
};
