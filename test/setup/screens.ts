import { readFileSync } from 'node:fs';
import path from 'node:path';

import { configure } from '@testing-library/react-native';
import { Uniwind } from 'uniwind';

const ASYNC_QUERY_TIMEOUT_MS = 15_000;
const STYLESHEETS = ['node_modules/heroui-native/src/styles/theme.css', 'global.css'];

configure({ asyncUtilTimeout: ASYNC_QUERY_TIMEOUT_MS });

function listColorVariables(stylesheet: string): string[] {
  return (
    readFileSync(path.join(__dirname, '../..', stylesheet), 'utf8').match(/--color-[\w-]+/g) ?? []
  );
}

// Jest compiles no CSS, so colours that components read in JavaScript need a placeholder value.
const colorVariables = Object.fromEntries(
  STYLESHEETS.flatMap(listColorVariables).map((name) => [name, '#808080']),
);
for (const theme of ['light', 'dark'] as const) {
  Uniwind.updateCSSVariables(theme, { ...colorVariables, '--theme': 'default' });
}
