import { act, fireEvent, screen } from '@testing-library/react-native';

import { MINUTE_MS } from '@/domain/time';

import { buildEntry, buildReading, buildReadings } from '../../../test/fakes/builders';
import { DEFAULT_TEST_TIME_MS as NOW_MS } from '../../../test/fakes/FakeClock';
import { SIMULATED_SENSOR } from '../../../test/fakes/FakeSensorSources';
import { advanceMinutes, renderApp } from '../../../test/support/renderApp';

function renderToday({ readings = [], entries = [], profile = {} }) {
  return renderApp({
    profile,
    seed({ diary, repository }) {
      repository.readings.addReadings(readings);
      diary.addEntries(entries);
    },
  });
}

const getLatestGlucose = () => screen.getByTestId('latest-glucose');

describe('Today', () => {
  it('shows the value, trend, range and age of the latest reading', async () => {
    await renderToday({ readings: buildReadings(NOW_MS - 2 * MINUTE_MS, [100, 106, 112]) });
    expect(getLatestGlucose()).toHaveAccessibleName(
      'Glucose 6.2 mmol/L, rising, In range, 2 min ago',
    );
  });

  it('marks the reading out of date, without a trend, after 15 minutes', async () => {
    const { fakes } = await renderToday({ readings: buildReadings(NOW_MS, [100, 106, 112]) });
    await advanceMinutes(fakes, 15);
    expect(getLatestGlucose()).toHaveAccessibleName('Glucose 6.2 mmol/L, Out of date, 15 min ago');
  });

  it("shows a below-range reading as LOW with the sensor's limit", async () => {
    await renderToday({ readings: [buildReading(NOW_MS, 40, { flag: 'belowRange' })] });
    expect(getLatestGlucose()).toHaveTextContent(/LOW 2\.2/);
  });

  it('prefers a newer finger prick to a stale reading', async () => {
    const readings = [buildReading(NOW_MS - 20 * MINUTE_MS, 200)];
    await renderToday({ readings, entries: [buildEntry('glucose')] });
    expect(getLatestGlucose()).toHaveAccessibleName(
      'Glucose 5.5 mmol/L, In range, Finger prick just now',
    );
  });

  it('shows the newest reading when a full disk keeps it from being stored', async () => {
    const { services, fakes } = await renderToday({
      readings: [buildReading(NOW_MS - 5 * MINUTE_MS, 160)],
    });
    await act(() => services.sensor.connectSource(SIMULATED_SENSOR));
    fakes.store.remainingWriteCount = 0;
    await act(() => fakes.sensorSources.emitReading(63));
    expect(getLatestGlucose()).toHaveAccessibleName(/^Glucose 3\.5 mmol/);
  });

  it('limits the chart to the selected hours', async () => {
    await renderToday({ readings: buildReadings(NOW_MS, new Array(100).fill(100)) });
    fireEvent.press(screen.getByRole('tab', { name: '3 h' }));
    expect(screen.getByTestId('glucose-chart')).toHaveAccessibleName(/3 h\. 37 sensor readings/);
  });

  it('advances the time since the last bolus without a touch', async () => {
    const { fakes } = await renderToday({ entries: [buildEntry('insulin')] });
    await advanceMinutes(fakes, 96);
    expect(screen.getByText('Last bolus 6 u, 1 h 36 min ago')).toBeOnTheScreen();
  });

  it('shows no insulin totals to a person who uses none', async () => {
    await renderToday({ profile: { diabetesType: 2, usesInsulin: false } });
    expect(screen.queryByLabelText(/^Bolus/)).toBeNull();
  });
});
