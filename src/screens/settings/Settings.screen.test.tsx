import { fireEvent, screen } from '@testing-library/react-native';
import { Keyboard } from 'react-native';
import { Uniwind } from 'uniwind';

import { convertMgdlToMmol, roundToMgdl } from '@/domain/units';
import type { Services } from '@/services/services';

import { createFakeAdapters } from '../../../test/fakes/createFakeAdapters';
import { mockBackButton } from '../../../test/support/mockBackButton';
import {
  flushUpdates,
  openTab,
  pressButton,
  renderApp,
  type RenderAppOptions,
} from '../../../test/support/renderApp';

async function openSetting(title: string, options?: RenderAppOptions) {
  const started = await renderApp(options);
  await openTab('Settings');
  await pressButton(new RegExp(`^${title}`));
  return started;
}

async function typeText(label: string, text: string) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await flushUpdates();
}

async function selectRadio(name: RegExp) {
  fireEvent.press(screen.getByRole('radio', { name }));
  await flushUpdates();
}

const addTresiba = (services: Services) =>
  services.insulins.saveItem({ name: 'Tresiba', rxcui: '1670012', kind: 'long' });

afterEach(() => jest.restoreAllMocks());

describe('profile and display', () => {
  it('shows a changed diabetes type after going back', async () => {
    await openSetting('Profile');
    await selectRadio(/^Type 2/);
    await pressButton('Back');
    expect(screen.getByRole('button', { name: /^Profile, Type 2/ })).toBeOnTheScreen();
  });

  it('shows the target range in the new glucose unit', async () => {
    await openSetting('Units');
    await selectRadio(/^mg\/dL/);
    await pressButton('Back');
    expect(screen.getByText('Target 70–180 mg/dL')).toBeOnTheScreen();
  });

  it('stores the weight and HbA1c units', async () => {
    const { services } = await openSetting('Units');
    fireEvent.press(screen.getByRole('tab', { name: 'lb' }));
    fireEvent.press(screen.getByRole('tab', { name: 'mmol/mol' }));
    await flushUpdates();
    expect(services.profile.getSettings()).toMatchObject({ weightUnit: 'lb', a1cUnit: 'mmolMol' });
  });

  it('applies a theme override', async () => {
    await openSetting('Appearance');
    await selectRadio(/^Dark/);
    expect(Uniwind.currentTheme).toBe('dark');
  });

  it('reports a record that was set aside', async () => {
    const fakes = createFakeAdapters();
    fakes.store.set('documents/foods', '{');
    await renderApp({ fakes });
    await openTab('Settings');
    expect(screen.getByText(/^1 stored record was damaged and set aside/)).toBeOnTheScreen();
  });
});

describe('thresholds', () => {
  it('stores an edited threshold and returns to Settings', async () => {
    await openSetting('Thresholds');
    await typeText('Upper target', '9,5');
    await pressButton('Save');
    expect(screen.getByText('Target 3.9–9.5 mmol/L')).toBeOnTheScreen();
  });

  it('keeps 100 mg/dL when it is saved again as 5.6 mmol/L', async () => {
    const profile = { alertLowMmol: convertMgdlToMmol(100) };
    const { services } = await openSetting('Thresholds', { profile });
    await pressButton('Save');
    expect(roundToMgdl(services.profile.getSettings().alertLowMmol)).toBe(100);
  });

  it('keeps the typed value when the write fails', async () => {
    const { fakes } = await openSetting('Thresholds');
    await typeText('Low alert', '4.4');
    fakes.store.remainingWriteCount = 0;
    await pressButton('Save');
    expect(screen.getByText(/could not be saved/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Low alert')).toHaveDisplayValue('4.4');
  });

  it('asks before a typed value is discarded', async () => {
    await openSetting('Thresholds');
    await typeText('Low alert', '4.4');
    await pressButton('Back');
    await pressButton('Keep editing');
    expect(screen.getByLabelText('Low alert')).toHaveDisplayValue('4.4');
  });
});

describe('insulins', () => {
  it('adds a search result with its code and kind', async () => {
    const { services } = await openSetting('Insulins');
    await typeText('Search insulins', 'fiasp');
    await pressButton(/^Add Fiasp/);
    expect(services.insulins.items.getState()).toMatchObject([
      { name: 'Fiasp', rxcui: '1986350', kind: 'rapid' },
    ]);
  });

  it('offers manual entry when the search fails', async () => {
    const { services, fakes } = await openSetting('Insulins');
    jest.spyOn(fakes.insulinNames, 'searchInsulins').mockRejectedValue(new Error('Injected'));
    await typeText('Search insulins', 'Trurapi');
    expect(screen.getByText('Search unavailable offline — enter name manually')).toBeOnTheScreen();

    await pressButton('Enter name manually');
    await selectRadio(/^Rapid/);
    await pressButton('Add');
    expect(services.insulins.items.getState()).toMatchObject([
      { name: 'Trurapi', rxcui: null, kind: 'rapid' },
    ]);
  });

  it('dismisses the keyboard of the search field when the sheet opens', async () => {
    await openSetting('Insulins');
    const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');
    await pressButton('Enter name manually');
    expect(dismissKeyboard).toHaveBeenCalled();
  });

  it('hides a success toast when the sheet opens', async () => {
    await openSetting('Insulins');
    await typeText('Search insulins', 'fiasp');
    await pressButton(/^Add Fiasp/);
    expect(screen.getByText('Fiasp added')).toBeOnTheScreen();
    await pressButton('Enter name manually');
    expect(screen.queryByText('Fiasp added')).not.toBeOnTheScreen();
  });

  it('requires the kind of a manually named insulin', async () => {
    await openSetting('Insulins');
    await pressButton('Enter name manually');
    await typeText('Name', 'Trurapi');
    await pressButton('Add');
    expect(screen.getByText('Choose how this insulin acts')).toBeOnTheScreen();
  });

  it('rejects a name that is already in the list', async () => {
    await openSetting('Insulins', { seed: addTresiba });
    await pressButton('Enter name manually');
    await typeText('Name', ' tresiba ');
    await pressButton('Add');
    expect(screen.getByText('This insulin is already in your list')).toBeOnTheScreen();
  });

  it('closes only the sheet on the hardware back button', async () => {
    const pressBack = mockBackButton();
    await openSetting('Insulins');
    await pressButton('Enter name manually');
    await pressBack();
    expect(screen.queryByText('Add insulin')).not.toBeOnTheScreen();
    expect(screen.getByLabelText('Search insulins')).toBeOnTheScreen();
  });

  it('asks before a sheet with a typed name is dismissed', async () => {
    await openSetting('Insulins');
    await pressButton('Enter name manually');
    await typeText('Name', 'Trurapi');
    await pressButton('Close');
    await pressButton('Keep editing');
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Trurapi');
  });

  it('removes an insulin after confirmation', async () => {
    await openSetting('Insulins', { seed: addTresiba });
    await pressButton('Remove Tresiba');
    await pressButton('Remove');
    expect(screen.getByText('No insulins yet')).toBeOnTheScreen();
  });
});
