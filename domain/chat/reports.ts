import type {MessageReport} from './models';

export interface ReportGroup {
  messageId: string;
  reports: MessageReport[];
}

/** One group per reported message, in the order of its first report. */
export function groupReportsByMessage(
  reports: readonly MessageReport[],
): ReportGroup[] {
  const messageIds = new Set(reports.map(report => report.messageId));
  return [...messageIds].map(messageId => ({
    messageId,
    reports: reports.filter(report => report.messageId === messageId),
  }));
}
