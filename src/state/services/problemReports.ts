export type ProblemReport = { subject: string; body: string };

export interface ProblemReports {
  /** The publisher's address. Without one, a report goes to the share sheet. */
  mailAddress?: string;
  /** Opens `report` for the user to edit and send. Rejects if no app opens. */
  openDraft(report: ProblemReport): Promise<unknown>;
}
