import { Platform } from 'react-native';
import { z } from 'zod';

import { getEffectiveMgdl } from '@/domain/glucose';
import { type Unsubscribe, WritableState } from '@/domain/state';
import { HOUR_MS, MINUTE_MS, SECOND_MS } from '@/domain/time';
import { Application } from '@/services/application';
import { openRepository } from '@/storage/repository';

import { createFakeAdapters, type FakeAdapters } from '../../test/fakes/createFakeAdapters';
import { FakeClock } from '../../test/fakes/FakeClock';
import { connectSimulatedHealth } from '../scenarios/connectSimulatedHealth';
import { connectSimulatedSensor } from '../scenarios/connectSimulatedSensor';
import { GlucoseModel } from '../scenarios/glucoseModel';
import { type SampleDiary, storeSampleDiary } from '../scenarios/sampleDiary';
import { SCENARIO_NAMES, type ScenarioName, SCENARIOS } from '../scenarios/scenarios';
import { parseTraceDiary } from '../scenarios/traceDiary';
import { createSimulatorAdapters } from './createSimulatorAdapters';
import type { LaunchOptions } from './launchOptions';
import type { Persistence } from './persistence';
import { PersistentKeyValueStore } from './PersistentKeyValueStore';

const SETTINGS_KEY = 'simulatorSettings';
const DEFAULT_SCENARIO = 'type1';
const CLOCK_STEP_MINUTES = 5;

const settingsSchema = z.object({
  scenario: z.enum([...SCENARIO_NAMES, 'trace']),
  frozenTimeMs: z.number().optional(),
  clockAdvanceMs: z.number(),
  lastTracePoint: z.object({ timeMs: z.number(), valueMgdl: z.number() }).optional(),
});

type Settings = z.infer<typeof settingsSchema>;

/** One launch of the app. */
export interface SimulatorRun {
  runId: number;
  scenario: Settings['scenario'];
  application: Application;
  fakes: FakeAdapters;
}

/** Runs the real services on fake adapters, with a diary that comes from a scenario or a trace. */
export class Simulator {
  readonly currentRun = new WritableState<SimulatorRun | null>(null, console.error);
  private settings!: Settings;
  private store!: PersistentKeyValueStore;
  private fakes!: FakeAdapters;
  private runCount = 0;
  private stopCallbacks: Unsubscribe[] = [];

  constructor(
    readonly persistence: Persistence,
    private readonly options: LaunchOptions,
  ) {}

  /** Reopens the stored diary, unless the launch options name another scenario or time. */
  async start(): Promise<void> {
    const values = await this.persistence.readAll();
    const settings = settingsSchema.safeParse(JSON.parse(values.get(SETTINGS_KEY) ?? 'null')).data;
    values.delete(SETTINGS_KEY);
    this.store = new PersistentKeyValueStore(values, this.persistence);

    const { scenario, now } = this.options;
    const isSameScenario = scenario === undefined || scenario === settings?.scenario;
    if (!settings || !isSameScenario || settings.frozenTimeMs !== now) {
      return this.loadScenario(scenario ?? DEFAULT_SCENARIO);
    }
    this.settings = settings;
    this.fakes = this.createFakes(settings.clockAdvanceMs);
    return this.restartApp();
  }

  loadScenario(scenario: ScenarioName): Promise<void> {
    const fakes = this.createFakes(0);
    const diary = SCENARIOS[scenario].generateDiary(fakes.clock.getTimeMs(), fakes.clock);
    return this.replaceDiary(fakes, diary, { scenario });
  }

  /** See `parseTraceDiary` for `fileTexts`. Rejects, and keeps the diary, when they are invalid. */
  async loadTrace(fileTexts: readonly string[]): Promise<void> {
    const fakes = this.createFakes(0);
    const diary = parseTraceDiary(fileTexts, fakes.clock.getTimeMs(), fakes.clock);
    const { timeMs, glucose } = diary.readings.at(-1)!;
    const lastTracePoint = { timeMs, valueMgdl: getEffectiveMgdl(glucose) };
    await this.replaceDiary(fakes, diary, { scenario: 'trace', lastTracePoint });
  }

  /** Stops the services and starts new ones on the same fakes, as a relaunch does. */
  async restartApp(): Promise<void> {
    this.stopApp();
    const { fakes } = this;
    const { scenario } = this.settings;
    const application = new Application(createSimulatorAdapters(fakes));
    this.stopCallbacks.push(() => application.stop());
    if (this.options.now === undefined) this.stopCallbacks.push(startClock(fakes.clock));

    const services = await application.openDiary();
    if (services && (scenario === 'trace' || SCENARIOS[scenario].hasSensor)) {
      this.stopCallbacks.push(
        await connectSimulatedSensor(services, fakes, this.createLiveCurve()),
      );
    }
    if (services && scenario !== 'trace' && SCENARIOS[scenario].hasHealthData) {
      await connectSimulatedHealth(services, fakes);
    }
    this.currentRun.setState({ runId: ++this.runCount, scenario, application, fakes });
  }

  /** Yields between steps, so that the asynchronous work of each timer ends at its own time. */
  async advanceMinutes(minuteCount: number): Promise<void> {
    const { clock } = this.fakes;
    const clockAdvanceMs = this.settings.clockAdvanceMs + minuteCount * MINUTE_MS;
    this.saveSettings({ ...this.settings, clockAdvanceMs });
    for (let remaining = minuteCount; remaining > 0; remaining -= CLOCK_STEP_MINUTES) {
      clock.advanceTime(Math.min(remaining, CLOCK_STEP_MINUTES) * MINUTE_MS);
      await clock.yieldToEventLoop();
    }
  }

  private stopApp(): void {
    for (const stopCallback of this.stopCallbacks.splice(0)) stopCallback();
  }

  private createFakes(clockAdvanceMs: number): FakeAdapters {
    const { timeZone } = Intl.DateTimeFormat().resolvedOptions();
    return createFakeAdapters({
      clock: new FakeClock((this.options.now ?? Date.now()) + clockAdvanceMs, timeZone),
      store: this.store,
      operatingSystem: Platform.OS === 'android' ? 'android' : (this.options.os ?? 'ios'),
    });
  }

  private replaceDiary(
    fakes: FakeAdapters,
    diary: SampleDiary | null,
    source: Pick<Settings, 'scenario' | 'lastTracePoint'>,
  ): Promise<void> {
    this.stopApp();
    this.fakes = fakes;
    this.store.remainingWriteCount = Infinity;
    this.store.clearAll();
    const result = openRepository(this.store, fakes.logError);
    if (diary && result.status === 'opened') {
      storeSampleDiary(result.repository, diary, fakes.clock.getTimeMs());
    }
    this.saveSettings({ ...source, frozenTimeMs: this.options.now, clockAdvanceMs: 0 });
    return this.restartApp();
  }

  private saveSettings(settings: Settings): void {
    this.settings = settings;
    this.persistence.writeValue(SETTINGS_KEY, JSON.stringify(settings));
  }

  /** After a trace, the curve starts at the trace's last value and converges to the model. */
  private createLiveCurve(): (timeMs: number) => number {
    const { getGlucoseMgdl } = new GlucoseModel(this.fakes.clock);
    const { lastTracePoint } = this.settings;
    if (!lastTracePoint) return getGlucoseMgdl;
    const differenceMgdl = lastTracePoint.valueMgdl - getGlucoseMgdl(lastTracePoint.timeMs);
    return (timeMs) => {
      const elapsedHours = Math.max(0, timeMs - lastTracePoint.timeMs) / HOUR_MS;
      return getGlucoseMgdl(timeMs) + differenceMgdl * Math.exp(-elapsedHours);
    };
  }
}

/** Advances `clock` with real time. */
function startClock(clock: FakeClock): Unsubscribe {
  let previousMs = Date.now();
  const intervalId = setInterval(() => {
    const currentMs = Date.now();
    clock.advanceTime(currentMs - previousMs);
    previousMs = currentMs;
  }, SECOND_MS);
  return () => clearInterval(intervalId);
}
