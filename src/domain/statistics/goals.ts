import type { GlucoseRange, TargetRange } from '../glucose';

export const STANDARD_TARGET: TargetRange = { lowMgdl: 70, highMgdl: 180 };
export const TIGHT_TARGET: TargetRange = { lowMgdl: 70, highMgdl: 140 };
export const MAX_CV_GOAL_PERCENT = 36;

interface GoalDefinition {
  label: string;
  ranges: readonly GlucoseRange[];
  direction: 'over' | 'under';
  limitPercent: number;
}

export interface RangeGoal extends GoalDefinition {
  /** Rounded to one decimal, so that `isMet` agrees with the displayed figure. */
  percent: number;
  isMet: boolean;
}

/** The goals of the international consensus on time in range. */
const CONSENSUS_GOALS: readonly GoalDefinition[] = [
  { label: 'In range', ranges: ['inRange'], direction: 'over', limitPercent: 70 },
  { label: 'Below range', ranges: ['veryLow', 'low'], direction: 'under', limitPercent: 4 },
  { label: 'Very low', ranges: ['veryLow'], direction: 'under', limitPercent: 1 },
  { label: 'Above range', ranges: ['high', 'veryHigh'], direction: 'under', limitPercent: 25 },
  { label: 'Very high', ranges: ['veryHigh'], direction: 'under', limitPercent: 5 },
];

/** The first goal is time in range. Empty for any target other than the standard one. */
export function evaluateGoals(
  rangePercents: Record<GlucoseRange, number>,
  target: TargetRange,
): RangeGoal[] {
  const isStandardTarget =
    target.lowMgdl === STANDARD_TARGET.lowMgdl && target.highMgdl === STANDARD_TARGET.highMgdl;
  if (!isStandardTarget) return [];
  return CONSENSUS_GOALS.map((goal) => {
    const exactPercent = goal.ranges.reduce((sum, range) => sum + rangePercents[range], 0);
    const percent = Math.round(exactPercent * 10) / 10;
    const isMet =
      goal.direction === 'over' ? percent > goal.limitPercent : percent < goal.limitPercent;
    return { ...goal, percent, isMet };
  });
}
