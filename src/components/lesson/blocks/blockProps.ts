import type { Block, BlockOfType } from '../../../utils/content/block';
import type { Language } from '../../../utils/language';

/** `language` is the content's, which can differ from the interface's. */
export type BlockProps<Type extends Block['type']> = {
  block: BlockOfType<Type>;
  language: Language;
};
