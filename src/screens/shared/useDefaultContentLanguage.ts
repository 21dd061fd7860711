import { useTranslation } from '../../components/translation';
import { resolveContentLanguage, type ContentLanguage } from '../../utils/contentLanguage';

/** The content language that Settings chooses. */
export function useDefaultContentLanguage(): ContentLanguage {
  return resolveContentLanguage('app', useTranslation().language);
}
