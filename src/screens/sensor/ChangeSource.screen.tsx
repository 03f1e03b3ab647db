import { Screen } from '@/components';

import { SourcePicker } from './components/SourcePicker';

export function ChangeSourceScreen() {
  return (
    <Screen title="Change source">
      <SourcePicker />
    </Screen>
  );
}
