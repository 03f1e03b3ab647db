import { ListGroup } from 'heroui-native/list-group';
import { cn } from 'heroui-native/utils';
import Check from 'lucide-react-native/icons/check';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon, IconTile, type IconComponent } from './Icon';
import { TONE_CLASSES, useIsLargeText, type Tone } from './theme';
import { Toggle, type ToggleProps } from './Toggle';

interface RowContentProps {
  title: string;
  description?: string;
  icon?: IconComponent;
  /** Draws the icon on a tile of this colour. */
  iconTone?: Tone;
  titleTone?: Tone;
  descriptionTone?: Tone;
}

interface PressableRowProps extends RowContentProps {
  onPress: () => void;
  isDisabled?: boolean;
}

const ROW_CLASSES = 'min-h-14 py-3';
const PRESSABLE_ROW_CLASSES = `${ROW_CLASSES} active:bg-foreground/5`;

function describeRow({ title, description }: RowContentProps): string {
  return description ? `${title}, ${description}` : title;
}

function RowFrame({ children }: { children: ReactNode }) {
  return (
    <View>
      <View className="mx-4 h-px bg-separator" />
      {children}
    </View>
  );
}

function RowContent(props: RowContentProps) {
  const {
    title,
    description,
    iconTone,
    titleTone = 'foreground',
    descriptionTone = 'muted',
  } = props;
  // At large text sizes the words need the icon's width.
  const icon = useIsLargeText() ? undefined : props.icon;
  return (
    <>
      {icon && iconTone && <IconTile icon={icon} tone={iconTone} />}
      {icon && !iconTone && <Icon icon={icon} tone={titleTone} size={22} strokeWidth={1.8} />}
      <ListGroup.ItemContent>
        <ListGroup.ItemTitle className={TONE_CLASSES[titleTone].text}>{title}</ListGroup.ItemTitle>
        {description ? (
          <ListGroup.ItemDescription className={cn('text-xs', TONE_CLASSES[descriptionTone].text)}>
            {description}
          </ListGroup.ItemDescription>
        ) : null}
      </ListGroup.ItemContent>
    </>
  );
}

/** A row that is not pressable itself, with an optional value or control at its end. */
export function SettingsRow({
  accessory,
  ...content
}: RowContentProps & { accessory?: ReactNode }) {
  return (
    <RowFrame>
      {/* An accessible item would hide the accessory from screen readers on iOS. */}
      <ListGroup.Item accessible={false} focusable={false} tabIndex={-1} className={ROW_CLASSES}>
        <RowContent {...content} />
        {accessory}
      </ListGroup.Item>
    </RowFrame>
  );
}

interface SettingsLinkRowProps extends PressableRowProps {
  /** Replaces the chevron; null removes it. Must not be a control. */
  accessory?: ReactNode;
  accessibilityLabel?: string;
}

export function SettingsLinkRow({
  onPress,
  isDisabled,
  accessory = <Icon icon={ChevronRight} tone="muted" />,
  accessibilityLabel,
  ...content
}: SettingsLinkRowProps) {
  return (
    <RowFrame>
      <ListGroup.Item
        role="button"
        aria-label={accessibilityLabel ?? describeRow(content)}
        disabled={isDisabled}
        onPress={() => onPress()}
        className={cn(PRESSABLE_ROW_CLASSES, isDisabled && 'opacity-50')}
      >
        <RowContent {...content} />
        {accessory}
      </ListGroup.Item>
    </RowFrame>
  );
}

interface SettingsSwitchRowProps extends RowContentProps, Omit<ToggleProps, 'accessibilityLabel'> {
  /** Makes the text a button, separate from the switch. */
  onPress?: () => void;
  /** Names the switch; defaults to `title`. */
  accessibilityLabel?: string;
}

export function SettingsSwitchRow({
  value,
  onValueChange,
  isDisabled,
  onPress,
  accessibilityLabel,
  ...content
}: SettingsSwitchRowProps) {
  const isLargeText = useIsLargeText();
  const toggle = (
    <Toggle
      value={value}
      onValueChange={onValueChange}
      isDisabled={isDisabled}
      accessibilityLabel={accessibilityLabel ?? content.title}
    />
  );
  if (!onPress) return <SettingsRow {...content} accessory={toggle} />;
  return (
    <RowFrame>
      <View className="flex-row items-center pr-4">
        <ListGroup.Item
          role="button"
          aria-label={describeRow(content)}
          onPress={() => onPress()}
          className={cn(PRESSABLE_ROW_CLASSES, 'flex-1 pr-2')}
        >
          <RowContent {...content} />
          {!isLargeText && <Icon icon={ChevronRight} tone="muted" />}
        </ListGroup.Item>
        <View className="mr-3 h-7 w-px bg-separator" />
        {toggle}
      </View>
    </RowFrame>
  );
}

export function SettingsChoiceRow({
  isSelected,
  onPress,
  isDisabled,
  ...content
}: PressableRowProps & { isSelected: boolean }) {
  return (
    <RowFrame>
      <ListGroup.Item
        role="radio"
        aria-checked={isSelected}
        aria-label={describeRow(content)}
        disabled={isDisabled}
        onPress={() => onPress()}
        className={cn(PRESSABLE_ROW_CLASSES, isDisabled && 'opacity-50')}
      >
        <RowContent {...content} />
        <View
          className={cn(
            'size-6 items-center justify-center rounded-full',
            isSelected ? 'bg-accent' : 'border-2 border-muted/70',
          )}
        >
          {isSelected && <Icon icon={Check} tone="onAccent" size={15} strokeWidth={3} />}
        </View>
      </ListGroup.Item>
    </RowFrame>
  );
}
