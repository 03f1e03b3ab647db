import { useIsFocused } from '@react-navigation/native';
import type { ComponentProps, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import {
  Button,
  IconTile,
  ProgressBar,
  ScreenLayout,
  Text,
  useBackButton,
  useIsLargeText,
  type IconComponent,
} from '@/components';
import { useAnnouncement } from '@/components/useAnnouncement';

export interface StepProps {
  /** From 1 to `stepCount`. */
  stepNumber: number;
  stepCount: number;
  onBack: () => void;
  onNext: () => void;
}

interface StepLayoutProps extends StepProps {
  icon: IconComponent;
  title: string;
  description: string;
  /** Overrides the props of the Next button. */
  nextButton?: Partial<ComponentProps<typeof Button>>;
  /** A button above Back and Next. */
  extraButton?: ReactNode;
  children: ReactNode;
}

export function StepLayout(props: StepLayoutProps) {
  const { stepNumber, stepCount, onBack, onNext, icon, title, description } = props;
  const insets = useSafeAreaInsets();
  const isLargeText = useIsLargeText();
  const progressLabel = `Step ${stepNumber} of ${stepCount}`;
  useBackButton(onBack, useIsFocused());
  useAnnouncement(`${progressLabel}. ${title}`);

  const header = (
    <View className="px-4 pb-2" style={{ paddingTop: insets.top + 20 }}>
      <ProgressBar
        progress={stepNumber / stepCount}
        segmentCount={stepCount}
        accessibilityLabel={progressLabel}
      />
    </View>
  );
  const footer = (
    <>
      {props.extraButton}
      <View className="flex-row flex-wrap-reverse gap-2">
        <Button
          label="Back"
          variant="secondary"
          onPress={onBack}
          className={isLargeText ? 'grow' : 'flex-1'}
        />
        <Button
          label="Next"
          onPress={onNext}
          className={isLargeText ? 'max-w-full grow' : 'flex-2'}
          {...props.nextButton}
        />
      </View>
    </>
  );

  return (
    <ScreenLayout header={header} footer={footer}>
      {!isLargeText && (
        <View className="px-1 pt-2">
          <IconTile icon={icon} size="large" />
        </View>
      )}
      <View className="gap-1.5 px-1 pb-1">
        <Text variant="largeTitle" role="heading">
          {title}
        </Text>
        <Text tone="muted">{description}</Text>
      </View>
      {props.children}
    </ScreenLayout>
  );
}
