import type { PanelSectionProps } from './controls';

export function NotificationsSection(_props: PanelSectionProps) {
  return null;
}
