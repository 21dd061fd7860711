import { bundledContent } from '../../src/state/services/bundledContent';
import { parseBank, type ContentError } from '../../src/utils/content/bankValidation';

/** Tests of validity use `contentErrors`, so a faulty entry is reported once, with its cause. */
export const contentErrors: ContentError[] = [];

export const bundledBank = parseBank(bundledContent, (error) => contentErrors.push(error));
