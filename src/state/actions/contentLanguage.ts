import type { Language } from '../../utils/language';
import type { Stores } from '../stores';

/** A null `override` returns to the setting. */
export function overrideContentLanguage(stores: Stores, override: Language | null): void {
  stores.contentLanguage.setState({ override });
}
