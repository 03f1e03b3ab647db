export { attemptWrite } from './attemptWrite';
export { Badge } from './Badge';
export { Button, IconButton, PillButton } from './Button';
export { Card, ChartCard, Divider } from './Card';
export { Chip, ChipRow, FilterChips } from './Chips';
export { ChoiceGroup, type Choice } from './ChoiceGroup';
export { DateTimeField } from './DateTimeField';
export { EmptyState } from './EmptyState';
export { FieldMessage } from './FieldMessage';
export { FormNumberField, FormTextField } from './FormFields';
export { StackHeader, TabHeader } from './Header';
export { Icon, IconTile, type IconComponent } from './Icon';
export { Logo } from './Logo';
export { Notice } from './Notice';
export { NumberField } from './NumberField';
export { confirmDiscard, requestConfirmation, showToast } from './overlays';
export { ProgressBar } from './ProgressBar';
export { Screen, ScreenLayout, TAB_CONTENT_BOTTOM_PADDING, TabScreen } from './Screen';
export { SegmentedControl, type Option } from './SegmentedControl';
export { SettingsGroup } from './SettingsGroup';
export {
  SettingsChoiceRow,
  SettingsLinkRow,
  SettingsRow,
  SettingsSwitchRow,
  Toggle,
} from './SettingsRow';
export { Sheet } from './Sheet';
export { Skeleton } from './Skeleton';
export { CardRow, StatCard, StatColumns, type Stat } from './StatCard';
export { Text } from './Text';
export { TextField } from './TextField';
export { TONE_CLASSES, useIsLargeText, useThemeColors, type ColorName, type Tone } from './theme';
export { useBackButton } from './useBackButton';
export { useDiscardGuard } from './useDiscardGuard';
export { ValueText } from './ValueText';
