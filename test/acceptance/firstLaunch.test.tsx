import { fireEvent, screen } from '@testing-library/react-native';

import { pressButton, renderApp } from '../support/renderApp';

it('check 1: onboarding with type 1 and mmol/L leads to an empty Today with totals of 0', async () => {
  const { services } = await renderApp({ profile: null });

  await pressButton('Get started');
  fireEvent.press(screen.getByRole('radio', { name: /^Type 1/ }));
  await pressButton('Next');
  fireEvent.press(screen.getByRole('radio', { name: /^mmol\/L/ }));
  await pressButton('Next');
  await pressButton('Next');
  await pressButton('Not now');
  await pressButton('Not now');
  await pressButton('Open my diary');

  expect(services.profile.state.getState()).toMatchObject({ diabetesType: 1, unit: 'mmol' });
  expect(screen.getByText('No entries yet — tap + to log')).toBeOnTheScreen();
  expect(screen.getByLabelText('Bolus: 0 u')).toBeOnTheScreen();
  expect(screen.getByLabelText('Basal: 0 u')).toBeOnTheScreen();
  expect(screen.getByLabelText('Carbs: 0 g')).toBeOnTheScreen();
});
