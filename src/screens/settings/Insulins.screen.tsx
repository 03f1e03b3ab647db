import Pencil from 'lucide-react-native/icons/pencil';
import Search from 'lucide-react-native/icons/search';
import { useState } from 'react';
import { Keyboard } from 'react-native';

import {
  attemptWrite,
  Button,
  requestConfirmation,
  Screen,
  showToast,
  TextField,
} from '@/components';
import type { Insulin } from '@/domain/catalog';
import { includesInsulinName, MAX_INSULIN_NAME_LENGTH } from '@/domain/insulins';
import type { InsulinName } from '@/platform/insulinNames/insulinNames';
import { useServices } from '@/stores/ServicesContext';
import { useServiceState } from '@/stores/useServiceState';

import { InsulinList } from './components/InsulinList';
import { InsulinSearchResults } from './components/InsulinSearchResults';
import { ManualInsulinSheet } from './ManualInsulin.sheet';

export function InsulinsScreen() {
  const catalog = useServices().insulins;
  const insulins = useServiceState(catalog.items);
  const [searchText, setSearchText] = useState('');
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const query = searchText.trim();

  function addInsulin(insulin: InsulinName) {
    // A second press can arrive before the render that follows the first.
    if (includesInsulinName(catalog.items.getState(), insulin.name)) return;
    if (!attemptWrite(() => catalog.saveItem(insulin))) return;
    Keyboard.dismiss();
    setSearchText('');
    setIsSheetOpen(false);
    showToast({ message: `${insulin.name} added` });
  }

  async function removeInsulin({ id, name }: Insulin) {
    const isConfirmed = await requestConfirmation({
      title: `Remove ${name}?`,
      message: 'Doses you have already logged stay in your diary.',
      confirmLabel: 'Remove',
      isDestructive: true,
    });
    if (isConfirmed) attemptWrite(() => catalog.removeItem(id));
  }

  return (
    <Screen title="Insulins">
      <TextField
        label="Search insulins"
        isLabelHidden
        icon={Search}
        placeholder="Search to add"
        autoCorrect={false}
        returnKeyType="search"
        clearButtonMode="while-editing"
        maxLength={MAX_INSULIN_NAME_LENGTH}
        value={searchText}
        onChangeText={setSearchText}
      />
      {query === '' ? (
        <InsulinList insulins={insulins} onRemove={removeInsulin} />
      ) : (
        <InsulinSearchResults query={query} insulins={insulins} onAdd={addInsulin} />
      )}
      <Button
        label="Enter name manually"
        variant="secondary"
        icon={Pencil}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <ManualInsulinSheet
          initialName={query}
          insulins={insulins}
          onAdd={addInsulin}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </Screen>
  );
}
