import { fireEvent, screen } from '@testing-library/react-native';

import { createFakeAdapters } from '../fakes/createFakeAdapters';
import { listStoredEntries } from '../support/entryForm';
import { pressButton, renderApp } from '../support/renderApp';

it('check 10: Resting Energy reads 1,600 and Total Energy reads 2,000', async () => {
  await renderApp();
  expect(await screen.findByLabelText(/^Resting Energy: 1,600 kcal/)).toBeOnTheScreen();
  expect(screen.getByLabelText(/^Total Energy: 2,000 kcal/)).toBeOnTheScreen();
});

it('check 12: denied access shows the prompt on the energy cards, and logging still works', async () => {
  const fakes = createFakeAdapters();
  fakes.healthStore.status = 'denied';
  const { services } = await renderApp({ fakes });
  for (const label of ['Resting Energy', 'Total Energy']) {
    expect(
      screen.getByRole('button', { name: `${label}: Allow access in Health settings` }),
    ).toBeOnTheScreen();
  }

  await pressButton('Add entry');
  fireEvent.changeText(screen.getByLabelText('Carbs'), '45');
  await pressButton('Save');
  expect(listStoredEntries(services)).toMatchObject([{ type: 'meal', carbsG: 45 }]);
});
