import { MINUTE_MS } from '@/domain/time';

import { FakeClock } from '../../test/fakes/FakeClock';
import { parseTraceDiary } from './traceDiary';

const clock = new FakeClock();
const nowMs = clock.getTimeMs();
const TRACE = 'time,glucose_mgdl\n2023-11-28T16:05:00,281\n2023-11-28T16:10:00,263\n';

describe('parseTraceDiary', () => {
  it('shifts the last reading to nowMs', () => {
    const { readings } = parseTraceDiary([TRACE], nowMs, clock);

    expect(readings.map((reading) => reading.timeMs)).toEqual([nowMs - 5 * MINUTE_MS, nowMs]);
  });

  it('shifts events by the same duration', () => {
    const events = 'time,kind,amount\n2023-11-28T16:00:00,bolus_units,5.675\n';

    expect(parseTraceDiary([events, TRACE], nowMs, clock).entries).toMatchObject([
      { type: 'insulin', kind: 'bolus', units: 5.675, timeMs: nowMs - 10 * MINUTE_MS },
    ]);
  });

  it('rejects files without a trace', () => {
    expect(() => parseTraceDiary(['name,rxcui\n'], nowMs, clock)).toThrow('time,glucose_mgdl');
  });

  it('rejects a row without a value', () => {
    const trace = `${TRACE}2023-11-28T16:15:00,\n`;

    expect(() => parseTraceDiary([trace], nowMs, clock)).toThrow('Invalid row');
  });
});
