import { fireEvent, screen } from '@testing-library/react-native';

import { flushUpdates, pressButton } from './renderApp';

export async function pressChoice(
  role: 'radio' | 'checkbox' | 'tab' | 'switch',
  name: string | RegExp,
) {
  fireEvent.press(await screen.findByRole(role, { name }));
  await flushUpdates();
}

/** Opens the sheet from the tab bar and selects the type chip `typeLabel`. */
export async function openEntryForm(typeLabel: string) {
  await pressButton('Add entry');
  await pressChoice('radio', typeLabel);
}

/** Finds the input among the elements named `label`; a chip or a tab may have the same name. */
export function getField(label: string) {
  const field = screen.getAllByLabelText(label).find(({ props }) => 'onChangeText' in props);
  if (!field) throw new Error(`No text input has the label "${label}"`);
  return field;
}

export async function fillField(label: string, text: string) {
  fireEvent.changeText(getField(label), text);
  await flushUpdates();
}
