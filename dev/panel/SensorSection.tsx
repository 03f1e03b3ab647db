import type { PanelSectionProps } from './controls';

export function SensorSection(_props: PanelSectionProps) {
  return null;
}
