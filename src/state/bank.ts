import type { Bank } from '../utils/content/bank';
import { parseBank, type Content } from '../utils/content/bankValidation';

export function loadBank(content: Content): Bank {
  return parseBank(content, ({ id, cause }) =>
    console.warn(`Excluded content entry ${id}: ${cause}`),
  );
}
