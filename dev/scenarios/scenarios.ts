import type { TimeZone } from '@/domain/time';

import {
  EMPTY_DIARY,
  generateSparseDiary,
  generateType1Diary,
  generateType2Diary,
  type SampleDiary,
} from './sampleDiary';

interface Scenario {
  hasSensor: boolean;
  hasHealthData: boolean;
  /** Null leaves the store empty, so that the app starts with onboarding. */
  generateDiary(nowMs: number, timeZone: TimeZone): SampleDiary | null;
}

const FIVE_YEARS_DAY_COUNT = 1826;

export const SCENARIOS = {
  'first-launch': { hasSensor: false, hasHealthData: false, generateDiary: () => null },
  empty: { hasSensor: false, hasHealthData: false, generateDiary: () => EMPTY_DIARY },
  sparse: { hasSensor: false, hasHealthData: false, generateDiary: generateSparseDiary },
  type1: {
    hasSensor: true,
    hasHealthData: true,
    generateDiary: (nowMs, timeZone) => generateType1Diary({ nowMs, timeZone, dayCount: 90 }),
  },
  type2: {
    hasSensor: false,
    hasHealthData: true,
    generateDiary: (nowMs, timeZone) => generateType2Diary({ nowMs, timeZone, dayCount: 200 }),
  },
  'five-years': {
    hasSensor: true,
    hasHealthData: true,
    generateDiary: (nowMs, timeZone) =>
      generateType1Diary({ nowMs, timeZone, dayCount: FIVE_YEARS_DAY_COUNT }),
  },
} satisfies Record<string, Scenario>;

export type ScenarioName = keyof typeof SCENARIOS;

export const SCENARIO_NAMES = Object.keys(SCENARIOS) as ScenarioName[];
