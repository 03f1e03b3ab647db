import type { PanelSectionProps } from './controls';

export function LiveStatusSection(_props: PanelSectionProps) {
  return null;
}
