/** HTML that is safe to embed. Only `buildMarkup` and constant styles create it. */
export class Markup {
  constructor(readonly text: string) {}
}

export type MarkupValue = Markup | string | number | null | false | readonly MarkupValue[];

const ENTITIES: Record<string, string> = {
  '&': '&amp;',
  '<': '&lt;',
  '>': '&gt;',
  '"': '&quot;',
  "'": '&#39;',
};

function serializeValue(value: MarkupValue): string {
  if (value === null || value === false) return '';
  if (value instanceof Markup) return value.text;
  if (typeof value === 'object') return value.map(serializeValue).join('');
  return String(value).replace(/[&<>"']/g, (character) => ENTITIES[character]!);
}

/** A template tag that escapes every interpolated string, so that users' text stays text. */
export function buildMarkup(literals: TemplateStringsArray, ...values: MarkupValue[]): Markup {
  return new Markup(
    literals.map((literal, index) => literal + serializeValue(values[index] ?? null)).join(''),
  );
}

/** The header repeats on each page, and no row is split between pages. */
export function renderTable(
  headers: readonly string[],
  rows: readonly MarkupValue[][],
  className = '',
): Markup {
  return buildMarkup`<table class="${className}">
    <thead><tr>${headers.map((header) => buildMarkup`<th>${header}</th>`)}</tr></thead>
    <tbody>${rows.map((cells) => buildMarkup`<tr>${cells.map((cell) => buildMarkup`<td>${cell}</td>`)}</tr>`)}</tbody>
  </table>`;
}

export function renderNote(text: string): Markup {
  return buildMarkup`<p class="note">${text}</p>`;
}
