import { act, screen } from '@testing-library/react-native';

import { createFakeAdapters } from '../../../test/fakes/createFakeAdapters';
import type { FakeHealthStore } from '../../../test/fakes/FakeHealthStore';
import { pressButton, renderApp } from '../../../test/support/renderApp';

function renderWithStore(status: FakeHealthStore['status']) {
  const fakes = createFakeAdapters();
  fakes.healthStore.status = status;
  return renderApp({ fakes });
}

describe('health store', () => {
  it('hides the cards when the store is unavailable', async () => {
    await renderWithStore('unavailable');
    expect(screen.queryByText(/Energy|Heart rate/)).toBeNull();
  });

  it('offers the system settings when the prompt did not grant access', async () => {
    const { fakes } = await renderWithStore('denied');
    await pressButton(/^Resting Energy/);
    await pressButton('Allow access');
    await pressButton('Open Apple Health');
    expect(fakes.healthStore.settingsOpenCount).toBe(1);
  });

  it('shows the privacy policy on request during onboarding', async () => {
    const { fakes } = await renderApp({ profile: null });
    await act(async () => fakes.healthStore.emitPolicyRequest());
    expect(await screen.findByRole('heading', { name: 'Privacy' })).toBeOnTheScreen();
  });
});
