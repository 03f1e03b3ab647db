import Activity from 'lucide-react-native/icons/activity';
import List from 'lucide-react-native/icons/list';
import NotebookText from 'lucide-react-native/icons/notebook-text';
import Settings from 'lucide-react-native/icons/settings';
import { View } from 'react-native';

import { SettingsGroup, SettingsRow } from '@/components';

/** Lists what a backup holds, which is also what erasing removes. */
export function DiaryContents({ title, footer }: { title: string; footer: string }) {
  return (
    <SettingsGroup title={title} footer={footer}>
      <View accessible tabIndex={0} role="group">
        <SettingsRow
          icon={NotebookText}
          iconTone="carbs"
          title="Every entry"
          description="Meals, doses, measurements and notes"
        />
        <SettingsRow
          icon={Activity}
          iconTone="inRange"
          title="Sensor readings"
          description="Including imported history"
        />
        <SettingsRow
          icon={List}
          iconTone="insulin"
          title="Your lists"
          description="Insulins, medications and foods"
        />
        <SettingsRow
          icon={Settings}
          iconTone="muted"
          title="Settings"
          description="Profile, thresholds and reminders"
        />
      </View>
    </SettingsGroup>
  );
}
