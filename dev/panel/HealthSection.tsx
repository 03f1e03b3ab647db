import type { PanelSectionProps } from './controls';

export function HealthSection(_props: PanelSectionProps) {
  return null;
}
