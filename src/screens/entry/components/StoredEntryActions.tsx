import Repeat from 'lucide-react-native/icons/repeat';
import Trash from 'lucide-react-native/icons/trash';
import { View } from 'react-native';

import { Button, useIsLargeText } from '@/components';
import type { Entry } from '@/domain/entries';
import { MealResponse } from '@/screens/insights/MealResponse';
import { closeEntrySheet, openEntrySheet } from '@/stores/entrySheet.store';

import { useDeleteEntry } from '../useDeleteEntry';

/** The part of the sheet that only an entry in the diary has. */
export function StoredEntryActions({ entry }: { entry: Entry }) {
  const deleteEntry = useDeleteEntry();
  const isStacked = useIsLargeText();
  const buttonClassName = isStacked ? undefined : 'flex-1 px-3';
  return (
    <>
      <View className={isStacked ? 'gap-2' : 'flex-row gap-2'}>
        <Button
          label="Log again"
          icon={Repeat}
          variant="secondary"
          onPress={() => openEntrySheet({ mode: 'repeat', entry })}
          className={buttonClassName}
        />
        <Button
          label="Delete"
          icon={Trash}
          variant="danger"
          onPress={() => deleteEntry(entry, closeEntrySheet)}
          className={buttonClassName}
        />
      </View>
      {entry.type === 'meal' && <MealResponse meal={entry} />}
    </>
  );
}
