import type { Formatter } from '@/domain/formatter';
import { describePeriod } from '@/domain/statistics/descriptions';
import type { Insights } from '@/domain/statistics/insights';

import {
  INTAKE_SECTION,
  LAB_SECTION,
  MEDICATION_SECTION,
  OTHER_ENTRIES_SECTION,
  RATIO_SECTION,
  VITALS_SECTION,
} from './diarySections';
import { FINGER_PRICK_SECTION, LOGBOOK_SECTION } from './manualSections';
import { buildMarkup, type Markup, renderNote } from './markup';
import type { Paper } from './paper';
import type { ReportSection } from './reportSection';
import { renderStyles } from './reportStyles';
import {
  EARLIER_DAYS_SECTION,
  EPISODES_SECTION,
  PROFILE_SECTION,
  RECENT_DAYS_SECTION,
} from './sensorSections';
import { SUMMARY_SECTION } from './summarySection';

const SECTIONS = [
  SUMMARY_SECTION,
  PROFILE_SECTION,
  RECENT_DAYS_SECTION,
  EPISODES_SECTION,
  FINGER_PRICK_SECTION,
  RATIO_SECTION,
  INTAKE_SECTION,
  MEDICATION_SECTION,
  VITALS_SECTION,
  LAB_SECTION,
  OTHER_ENTRIES_SECTION,
  LOGBOOK_SECTION,
  EARLIER_DAYS_SECTION,
];

export interface ReportOptions {
  /** May be empty. */
  name: string;
  diabetesType: 1 | 2;
  paper: Paper;
  formatter: Formatter;
}

export function listReportSections(insights: Insights): ReportSection[] {
  return SECTIONS.filter((section) => section.hasContent(insights));
}

function renderHeader(
  { period }: Insights,
  { name, diabetesType, formatter }: ReportOptions,
): Markup {
  return buildMarkup`<header>
    <div><h1>Diabetes report</h1>${name !== '' && buildMarkup`<b>${name}</b> · `}Type ${diabetesType} diabetes</div>
    <div><b>${describePeriod(period, formatter)}</b><br>${period.dayCount} days · Evenday</div>
  </header>`;
}

function renderSections(insights: Insights, formatter: Formatter): Markup[] {
  const sections = listReportSections(insights);
  const secondPageSection =
    insights.glucose?.sensor && sections.find((section) => !section.isFirstPage);
  return sections.map((section) => {
    const className = `${section.isLong ? '' : 'whole'} ${section === secondPageSection ? 'new-page' : ''}`;
    return buildMarkup`<section class="${className}"><h2>${section.title}</h2>${section.render(insights, formatter)}</section>`;
  });
}

/** A self-contained HTML document: it has no script, and its policy forbids every request. */
export function renderReport(insights: Insights, options: ReportOptions): string {
  const { paper, formatter } = options;
  return buildMarkup`<!DOCTYPE html>
<html lang="en">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <meta http-equiv="Content-Security-Policy" content="default-src 'none'; style-src 'unsafe-inline'">
  <title>Evenday report, ${describePeriod(insights.period, formatter)}</title>
  <style>${renderStyles(paper)}</style>
</head>
<body>
  ${renderHeader(insights, options)}
  ${insights.glucose === null && buildMarkup`<section>No glucose readings were recorded in this period.</section>`}
  ${renderSections(insights, formatter)}
  <footer>${renderNote('Made by Evenday from the diary on this phone. It describes what was recorded and recommends no treatment.')}</footer>
</body>
</html>`.text;
}
