import backup from '../../../assets/locales/ja/backup.json';
import chapter from '../../../assets/locales/ja/chapter.json';
import common from '../../../assets/locales/ja/common.json';
import exam from '../../../assets/locales/ja/exam.json';
import home from '../../../assets/locales/ja/home.json';
import lesson from '../../../assets/locales/ja/lesson.json';
import progress from '../../../assets/locales/ja/progress.json';
import purchase from '../../../assets/locales/ja/purchase.json';
import quiz from '../../../assets/locales/ja/quiz.json';
import report from '../../../assets/locales/ja/report.json';
import result from '../../../assets/locales/ja/result.json';
import search from '../../../assets/locales/ja/search.json';
import settings from '../../../assets/locales/ja/settings.json';
import studySet from '../../../assets/locales/ja/studySet.json';

export const japaneseMessages = {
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
