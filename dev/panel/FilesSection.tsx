import type { PanelSectionProps } from './controls';

export function FilesSection(_props: PanelSectionProps) {
  return null;
}
