import { fireEvent, screen } from '@testing-library/react-native';

import { roundToMgdl } from '@/domain/units';

import { BRITISH_LOCALE, createFakeAdapters } from '../../../test/fakes/createFakeAdapters';
import { mockBackButton } from '../../../test/support/mockBackButton';
import { pressButton, renderApp } from '../../../test/support/renderApp';

const TO_UNITS = ['Get started', 'Next'];
const TO_THRESHOLDS = [...TO_UNITS, 'Next'];
const TO_ALERTS = [...TO_THRESHOLDS, 'Next'];
const TO_FINISH = [...TO_ALERTS, 'Not now', 'Not now'];

async function pressButtons(names: string[]) {
  for (const name of names) await pressButton(name);
}

async function openStep(buttonNames: string[], fakes = createFakeAdapters()) {
  const started = await renderApp({ profile: null, fakes });
  await pressButtons(buttonNames);
  return started;
}

afterEach(() => jest.restoreAllMocks());

describe('onboarding', () => {
  it('says that the app gives no medical advice', async () => {
    await openStep([]);
    expect(screen.getByText(/gives no medical advice/)).toBeOnTheScreen();
  });

  it('explains why it appears when the stored profile is unreadable', async () => {
    const fakes = createFakeAdapters();
    fakes.store.set('documents/profile', '{');
    await openStep([], fakes);
    expect(screen.getByText('Part of your diary could not be read')).toBeOnTheScreen();
  });

  it('stores the answers as the profile', async () => {
    const { services } = await openStep(['Get started']);
    fireEvent.press(screen.getByRole('radio', { name: /^Type 2/ }));
    fireEvent.press(screen.getByRole('radio', { name: /^Not using insulin/ }));
    await pressButton('Next');
    fireEvent.press(screen.getByRole('radio', { name: /^mg\/dL/ }));
    await pressButton('Next');
    fireEvent.changeText(screen.getByLabelText('Low alert'), '80');
    await pressButtons(['Next', 'Not now', 'Not now', 'Open my diary']);

    const settings = services.profile.getSettings();
    expect(settings).toMatchObject({ diabetesType: 2, usesInsulin: false, unit: 'mgdl' });
    expect(roundToMgdl(settings.alertLowMmol)).toBe(80);
  });

  it('shows the default thresholds in mg/dL in the United States', async () => {
    await openStep(
      TO_THRESHOLDS,
      createFakeAdapters({ locale: { ...BRITISH_LOCALE, regionCode: 'US' } }),
    );
    expect(screen.getByLabelText('Lower target')).toHaveDisplayValue('70');
    expect(screen.getByLabelText('Upper target')).toHaveDisplayValue('180');
    expect(screen.getByLabelText('High alert')).toHaveDisplayValue('250');
  });

  it('stays on the thresholds step while the target range is reversed', async () => {
    await openStep(TO_THRESHOLDS);
    fireEvent.changeText(screen.getByLabelText('Lower target'), '7');
    fireEvent.changeText(screen.getByLabelText('Upper target'), '6');
    await pressButton('Next');
    expect(screen.getByText('Must be above the lower target')).toBeOnTheScreen();
  });

  it('converts typed thresholds after going back to change the unit', async () => {
    await openStep(TO_THRESHOLDS);
    fireEvent.changeText(screen.getByLabelText('Low alert'), '4.4');
    await pressButton('Back');
    fireEvent.press(screen.getByRole('radio', { name: /^mg\/dL/ }));
    await pressButton('Next');
    expect(screen.getByLabelText('Low alert')).toHaveDisplayValue('79');
  });

  it('goes one step back on the hardware back button', async () => {
    const pressBack = mockBackButton();
    await openStep(TO_UNITS);
    await pressBack();
    expect(screen.getByRole('heading', { name: 'About you' })).toBeOnTheScreen();
  });

  it('requests the notification permission', async () => {
    const { fakes } = await openStep(TO_ALERTS);
    fakes.notifications.permission = 'undetermined';
    await pressButton('Allow notifications');
    expect(fakes.notifications.permission).toBe('granted');
  });

  it('requests no permission from a skipped step', async () => {
    const fakes = createFakeAdapters();
    fakes.notifications.permission = 'undetermined';
    await openStep(TO_FINISH, fakes);
    expect(fakes.notifications.permission).toBe('undetermined');
    expect(fakes.healthStore.requestedReads.size).toBe(0);
  });

  it('says that alerts cannot be sent when notifications are refused', async () => {
    const { fakes } = await openStep(TO_ALERTS);
    fakes.notifications.permission = 'denied';
    await pressButton('Allow notifications');
    expect(screen.getByText(/Evenday cannot alert you/)).toBeOnTheScreen();
  });

  it('requests read access to the health store', async () => {
    const { fakes } = await openStep([...TO_ALERTS, 'Not now', 'Allow access']);
    expect(fakes.healthStore.requestedReads).toContain('steps');
  });

  it('omits the health step when the store is unavailable', async () => {
    const fakes = createFakeAdapters();
    fakes.healthStore.status = 'unavailable';
    await openStep([...TO_ALERTS, 'Not now'], fakes);
    expect(screen.getByRole('button', { name: 'Open my diary' })).toBeOnTheScreen();
  });

  it('stays on the last step when the profile cannot be stored', async () => {
    const { fakes } = await openStep(TO_FINISH);
    fakes.store.remainingWriteCount = 0;
    await pressButton('Open my diary');
    expect(screen.getByText(/could not be saved/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Open my diary' })).toBeOnTheScreen();
  });
});
