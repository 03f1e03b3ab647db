import type { Insights } from '@/domain/statistics/insights';
import { type Paper, selectPaper } from '@/formats/report/paper';
import { listReportSections, renderReport } from '@/formats/report/report';
import { formatIsoDate } from '@/formats/text/dates';

import type { ServiceContext, ServiceLifecycle } from './serviceContext';

export class ReportService implements ServiceLifecycle {
  constructor(private readonly context: ServiceContext) {}

  start(): void {
    this.context.adapters.printer.deleteSharedPdf();
  }

  async reset(): Promise<void> {
    this.context.adapters.printer.deleteSharedPdf();
  }

  getPaper(): Paper {
    return selectPaper(this.context.adapters.readLocaleSettings().regionCode);
  }

  listSectionTitles(insights: Insights): string[] {
    return listReportSections(insights).map((section) => section.title);
  }

  /** `name` may be empty. */
  createReportHtml(insights: Insights, name: string): string {
    const { profile } = this.context;
    return renderReport(insights, {
      name: name.trim(),
      diabetesType: profile.getSettings().diabetesType,
      paper: this.getPaper(),
      formatter: profile.getFormatter(),
    });
  }

  /** Opens the share sheet with the PDF of `insights`. Returns false when that fails. */
  async shareReport(insights: Insights, name: string): Promise<boolean> {
    const { clock, printer, logError } = this.context.adapters;
    const { lastDayIndex, dayCount } = insights.period;
    try {
      // Lets the button show its spinner before the markup is built.
      await clock.yieldToEventLoop();
      await printer.sharePdf({
        html: this.createReportHtml(insights, name),
        fileName: `evenday-report-${formatIsoDate(lastDayIndex)}-${dayCount}-days.pdf`,
        page: this.getPaper(),
      });
      return true;
    } catch (error) {
      logError('share report', error);
      return false;
    }
  }
}
