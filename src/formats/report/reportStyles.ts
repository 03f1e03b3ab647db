import { Markup } from './markup';
import type { Paper } from './paper';

// The layout is fluid and uses no background, because each print engine scales the page
// differently and may omit backgrounds.
export function renderStyles({ width, height, margin }: Paper): Markup {
  return new Markup(`
    @page { size: ${width}pt ${height}pt; margin: ${margin}pt; }
    * { box-sizing: border-box; }
    html { -webkit-text-size-adjust: none; }
    body { margin: 0; color: #18181b; font: 11px/1.35 -apple-system, Roboto, Helvetica, Arial, sans-serif; overflow-wrap: break-word; }
    header { display: flex; justify-content: space-between; align-items: flex-end; gap: 16px; padding-bottom: 6px; border-bottom: 2px solid #18181b; }
    header > div:first-child { min-width: 0; }
    header > div:last-child { flex: none; text-align: right; }
    h1 { margin: 0; font-size: 20px; line-height: 1.2; }
    h2 { margin: 0 0 4px; font-size: 13px; break-after: avoid; page-break-after: avoid; }
    p { margin: 4px 0; }
    section { padding-top: 14px; }
    .whole, tr, .days, figure { break-inside: avoid; page-break-inside: avoid; }
    .new-page { break-before: page; page-break-before: always; }
    .note, small { color: #52525b; font-size: 10px; }
    table { width: 100%; border-collapse: collapse; }
    th { color: #52525b; font-size: 10px; font-weight: 600; text-align: left; }
    th, td { padding: 3px 8px 3px 0; border-bottom: 1px solid #d4d4d8; vertical-align: top; }
    .figures td:last-child, .figures th:last-child { padding-right: 0; text-align: right; white-space: nowrap; }
    .even, .logbook, .entries { table-layout: fixed; }
    .spaced { margin-top: 8px; }
    .logbook { font-size: 10px; }
    .logbook th:first-child { width: 72px; }
    .entries th:nth-child(-n + 3) { width: 19%; }
    .columns { display: flex; gap: 24px; }
    .columns > * { flex: 1; min-width: 0; }
    .ranges { display: flex; gap: 10px; }
    .ranges > svg { flex: none; width: 30px; margin-top: 20px; }
    .days { display: flex; gap: 5px; margin-top: 4px; }
    .days > div { flex: 1; min-width: 0; font-size: 9px; white-space: nowrap; }
    .days p { display: flex; gap: 5px; margin: 0; }
    .days svg { border: 1px solid #d4d4d8; }
    figure { margin: 8px 0 0; }
    svg { display: block; width: 100%; }
    .swatch { display: inline-block; width: 8px; margin-right: 5px; }
    svg text { fill: #52525b; font-size: 10px; }
    footer { margin-top: 14px; break-before: avoid; break-inside: avoid; }
  `);
}
