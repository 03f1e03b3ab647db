import { getLocalMs, HOUR_MS } from '../time';
import { listIntegers } from './aggregates';
import type { Episode, EpisodeKind } from './episodes';
import type { ProfileHour } from './hourlyProfile';

const WINDOW_HOURS = 2;
const MIN_PATTERN_DAY_COUNT = 3;
/** The share of the observed days. Highs are common, so they need more days to stand out. */
const MIN_DAY_SHARES: Record<EpisodeKind, number> = { low: 0.2, high: 0.4 };
const MAX_PATTERNS_PER_KIND = 2;

/** Episodes that recur in the same two hours of the day. */
export interface Pattern {
  kind: EpisodeKind;
  startHour: number;
  endHour: number;
  /** The evidence: the local dates with an episode in these hours, ascending. */
  dayIndexes: number[];
  /** The number of dates with a reading in these hours. */
  observedDayCount: number;
}

interface HourEvidence {
  dayIndexes: number[];
  durationMs: number;
}

function collectEvidenceByHour(episodes: readonly Episode[]): HourEvidence[] {
  const evidence = Array.from({ length: 24 }, (): HourEvidence => ({
    dayIndexes: [],
    durationMs: 0,
  }));
  for (const episode of episodes) {
    const startMs = getLocalMs(episode);
    const endMs = startMs + episode.durationMs;
    for (let hourIndex = Math.floor(startMs / HOUR_MS); hourIndex * HOUR_MS < endMs; hourIndex++) {
      const hour = evidence[hourIndex % 24]!;
      hour.dayIndexes.push(Math.floor(hourIndex / 24));
      hour.durationMs +=
        Math.min(endMs, (hourIndex + 1) * HOUR_MS) - Math.max(startMs, hourIndex * HOUR_MS);
    }
  }
  return evidence;
}

function findPatternsOfKind(
  episodes: readonly Episode[],
  kind: EpisodeKind,
  hours: readonly ProfileHour[],
): Pattern[] {
  const evidence = collectEvidenceByHour(episodes.filter((episode) => episode.kind === kind));
  const candidates = listIntegers(0, 24 - WINDOW_HOURS)
    .map((startHour) => {
      const [first, second] = [evidence[startHour]!, evidence[startHour + 1]!];
      const days = new Set(first.dayIndexes.concat(second.dayIndexes));
      return { startHour, days, durationMs: first.durationMs + second.durationMs };
    })
    .filter(({ days }) => days.size >= MIN_PATTERN_DAY_COUNT)
    .sort(
      (first, second) => second.days.size - first.days.size || second.durationMs - first.durationMs,
    );

  const patterns: Pattern[] = [];
  for (const { startHour, days } of candidates) {
    if (patterns.length === MAX_PATTERNS_PER_KIND) break;
    // A window next to a chosen one repeats the same episodes.
    if (patterns.some((other) => Math.abs(other.startHour - startHour) <= WINDOW_HOURS)) continue;
    const dayIndexes = [...days].sort((first, second) => first - second);
    const observedDayCount = new Set(
      dayIndexes.concat(hours[startHour]!.dayIndexes, hours[startHour + 1]!.dayIndexes),
    ).size;
    if (days.size / observedDayCount < MIN_DAY_SHARES[kind]) continue;
    patterns.push({
      kind,
      startHour,
      endHour: startHour + WINDOW_HOURS,
      dayIndexes,
      observedDayCount,
    });
  }
  return patterns;
}

/** Low patterns first; within a kind, the one with the most days first. */
export function findPatterns(
  episodes: readonly Episode[],
  hours: readonly ProfileHour[],
): Pattern[] {
  return [
    ...findPatternsOfKind(episodes, 'low', hours),
    ...findPatternsOfKind(episodes, 'high', hours),
  ];
}
