export const TRENDS = ['up2', 'up', 'flat', 'down', 'down2'] as const;
export type Trend = (typeof TRENDS)[number];

export const TREND_LABELS: Record<Trend, string> = {
  up2: 'rising fast',
  up: 'rising',
  flat: 'steady',
  down: 'falling',
  down2: 'falling fast',
};

// U+FE0E selects the text form; without it the diagonal arrows render as emoji.
export const TREND_ARROWS: Record<Trend, string> = {
  up2: '↑',
  up: '↗\uFE0E',
  flat: '→',
  down: '↘\uFE0E',
  down2: '↓',
};

export function classifyTrend(rateMgdlPerMinute: number): Trend {
  if (rateMgdlPerMinute >= 2) return 'up2';
  if (rateMgdlPerMinute >= 1) return 'up';
  if (rateMgdlPerMinute <= -2) return 'down2';
  return rateMgdlPerMinute <= -1 ? 'down' : 'flat';
}
