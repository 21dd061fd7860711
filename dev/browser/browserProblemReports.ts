import type { ProblemReports } from '../../src/state/services/problemReports';
import type { Scenario } from '../scenario';

export const browserProblemReports: Record<Scenario['reportResult'], ProblemReports> = {
  opened: {
    openDraft: async ({ subject, body }) =>
      window.alert(`A phone opens its share sheet or mail app here.\n\n${subject}\n\n${body}`),
  },
  noMailApp: {
    mailAddress: 'reports@example.com',
    openDraft: () => Promise.reject(new Error('No app handles mailto URLs')),
  },
};
