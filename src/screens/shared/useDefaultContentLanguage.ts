import { useTranslation } from '../../components/translation';
import { useSettings } from '../../state/hooks';
import { resolveContentLanguage, type ContentLanguage } from '../../utils/contentLanguage';

/** The content language that Settings chooses. */
export function useDefaultContentLanguage(): ContentLanguage {
  return resolveContentLanguage(useSettings().contentLanguage, useTranslation().language);
}
