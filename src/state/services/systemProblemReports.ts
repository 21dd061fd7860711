import { openURL } from 'expo-linking';
import { Share } from 'react-native';

import type { ProblemReport, ProblemReports } from './problemReports';

export function createSystemProblemReports(mailAddress?: string): ProblemReports {
  return mailAddress
    ? { mailAddress, openDraft: (report) => openURL(createMailtoUrl(mailAddress, report)) }
    : { openDraft: shareReport };
}

/** Android takes the subject from `title`, and iOS from `subject`. */
function shareReport({ subject, body }: ProblemReport): Promise<unknown> {
  return Share.share({ title: subject, message: body }, { subject });
}

/** RFC 6068 requires CRLF line breaks in `body`. */
function createMailtoUrl(mailAddress: string, { subject, body }: ProblemReport): string {
  const encodedBody = encodeURIComponent(body.replaceAll('\n', '\r\n'));
  return `mailto:${mailAddress}?subject=${encodeURIComponent(subject)}&body=${encodedBody}`;
}
