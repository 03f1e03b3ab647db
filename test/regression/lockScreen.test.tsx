import { HOUR_MS } from '@/domain/time';
import { RENEWAL_PROMPT } from '@/services/liveStatus/activityPublisher';

import { emitReadingsFor, startLiveStatus, waitMinutes } from '../fakes/startLiveStatus';
import { listNodes, listTexts, renderActivityLayout } from '../support/renderActivityLayout';

it('shows 6.0 as stale, without an arrow and with its age, 16 minutes after the app stops', async () => {
  const { application, fakes } = await startLiveStatus('ios');
  const readingTimeMs = fakes.clock.getTimeMs();
  application.stop();

  await waitMinutes(fakes, 16);

  // iOS compares the staleDate of the last update with its own clock.
  const glucose = fakes.liveActivity.content.getState()!;
  const { banner } = renderActivityLayout(glucose, fakes.clock.getTimeMs() >= glucose.staleTimeMs);
  expect(listTexts(banner)).toEqual(['– –', 'No reading since 12:00']);
  expect(listNodes(banner).filter(({ props }) => props.date)).toMatchObject([
    { props: { date: new Date(readingTimeMs), dateStyle: 'relative' } },
  ]);
});

describe('nine hours of readings on iOS', () => {
  it('renews the activity in the foreground', async () => {
    const { fakes } = await startLiveStatus('ios');

    await emitReadingsFor(fakes, 9 * 60);

    expect(fakes.liveActivity.content.getState()?.readingTimeMs).toBe(fakes.clock.getTimeMs());
    expect(fakes.notifications.delivered).toEqual([]);
  });

  it('prompts an hour before the expiry in the background', async () => {
    const { fakes } = await startLiveStatus('ios');
    const startMs = fakes.clock.getTimeMs();
    fakes.appState.setState('background');

    await emitReadingsFor(fakes, 9 * 60);

    expect(fakes.notifications.delivered).toEqual([
      { ...RENEWAL_PROMPT, timeMs: startMs + 7 * HOUR_MS },
    ]);
  });
});
