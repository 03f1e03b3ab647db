import Activity from 'lucide-react-native/icons/activity';
import { useState } from 'react';

import { Card, ChoiceGroup, SettingsGroup, SettingsLinkRow } from '@/components';
import { useAppNavigation } from '@/navigation/navigation';
import { CardHeading } from '@/screens/entry/components/CardHeading';
import { useServices } from '@/stores/ServicesContext';
import { useServiceState } from '@/stores/useServiceState';

import {
  BRAND_NOTES,
  getSourceDescription,
  getSourceTitle,
  listSourceKinds,
  SENSOR_BRANDS,
  type SensorBrand,
  SOURCE_ICONS,
} from '../sourceGuides';

export function SourcePicker() {
  const { adapters, sensorState } = useServices();
  const selection = useServiceState(sensorState.selection);
  const navigation = useAppNavigation();
  const [brand, setBrand] = useState<SensorBrand>();
  return (
    <>
      {!selection && (
        <Card>
          <CardHeading
            icon={Activity}
            tone="inRange"
            title="No sensor connected"
            description="Connect one to see your glucose through the day. Readings stay on this phone."
          />
        </Card>
      )}
      <ChoiceGroup
        title="Which sensor do you use?"
        choices={SENSOR_BRANDS}
        value={brand}
        onChange={setBrand}
      />
      {brand && (
        <SettingsGroup title="Connect through" footer={BRAND_NOTES[brand]}>
          {listSourceKinds(brand, adapters.operatingSystem).map((kind) => (
            <SettingsLinkRow
              key={kind}
              icon={SOURCE_ICONS[kind]}
              iconTone="link"
              title={getSourceTitle(kind, adapters.operatingSystem)}
              description={getSourceDescription(kind)}
              onPress={() => navigation.navigate('SourceSetup', { kind })}
            />
          ))}
        </SettingsGroup>
      )}
    </>
  );
}
