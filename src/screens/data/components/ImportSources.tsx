import Activity from 'lucide-react-native/icons/activity';
import CircleDot from 'lucide-react-native/icons/circle-dot';
import Cloud from 'lucide-react-native/icons/cloud';
import Droplet from 'lucide-react-native/icons/droplet';
import Sheet from 'lucide-react-native/icons/sheet';
import type { ComponentProps } from 'react';

import { SettingsGroup, SettingsRow } from '@/components';
import { IMPORT_FORMAT_LABELS, type ImportFormat } from '@/domain/imports';

type SourceRow = { format: ImportFormat } & Omit<ComponentProps<typeof SettingsRow>, 'title'>;

const SOURCES: SourceRow[] = [
  {
    format: 'clarity',
    icon: Activity,
    iconTone: 'inRange',
    description: 'The CSV export from the Clarity website',
  },
  {
    format: 'libreview',
    icon: CircleDot,
    iconTone: 'high',
    description: '“Download glucose data” on its website',
  },
  {
    format: 'mysugr',
    icon: Droplet,
    iconTone: 'carbs',
    description: 'A report from the app, in CSV format',
  },
  {
    format: 'nightscout',
    icon: Cloud,
    iconTone: 'insulin',
    description: 'The entries.json file from your site',
  },
  {
    format: 'evenday',
    icon: Sheet,
    iconTone: 'muted',
    description: 'A file made with “Export CSV”',
  },
];

export function ImportSources() {
  return (
    <SettingsGroup
      title="Files that Evenday reads"
      footer="The file is read on this phone. Your name and birth date are not kept."
    >
      {SOURCES.map(({ format, ...rowProps }) => (
        <SettingsRow key={format} title={IMPORT_FORMAT_LABELS[format]} {...rowProps} />
      ))}
    </SettingsGroup>
  );
}
