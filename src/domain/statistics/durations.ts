const DEFAULT_INTERVAL_MINUTES = 5;
const MAX_INTERVAL_MINUTES = 15;

/** The most common spacing in whole minutes from 1 to 15; the shorter one in a tie. */
function findSampleIntervalMinutes(timesSeconds: readonly number[]): number {
  if (timesSeconds.length < 3) return DEFAULT_INTERVAL_MINUTES;
  const countsByMinutes = new Array<number>(MAX_INTERVAL_MINUTES + 1).fill(0);
  for (let index = 1; index < timesSeconds.length; index++) {
    const minutes = Math.round((timesSeconds[index]! - timesSeconds[index - 1]!) / 60);
    if (minutes >= 1 && minutes <= MAX_INTERVAL_MINUTES) countsByMinutes[minutes]!++;
  }
  const maxCount = Math.max(...countsByMinutes);
  return maxCount === 0 ? DEFAULT_INTERVAL_MINUTES : countsByMinutes.indexOf(maxCount);
}

/**
 * The duration rule for one day of ascending times: a reading counts for the seconds until the
 * next one, at most the day's sample interval.
 */
export function calculateDurationsSeconds(timesSeconds: readonly number[]): number[] {
  const intervalSeconds = findSampleIntervalMinutes(timesSeconds) * 60;
  return timesSeconds.map((timeSeconds, index) =>
    Math.min((timesSeconds[index + 1] ?? Infinity) - timeSeconds, intervalSeconds),
  );
}
