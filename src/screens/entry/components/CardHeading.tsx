import { View } from 'react-native';

import { IconTile, Text, useIsLargeText } from '@/components';

import type { EntryAppearance } from '../entryAppearance';

interface CardHeadingProps extends EntryAppearance {
  title: string;
  description: string;
}

/** An icon tile beside a title and a description. At large text sizes the words take its width. */
export function CardHeading({ icon, tone, title, description }: CardHeadingProps) {
  return (
    <View className="shrink grow flex-row items-center gap-3">
      {!useIsLargeText() && <IconTile icon={icon} tone={tone} />}
      <View className="flex-1">
        <Text variant="bodyStrong">{title}</Text>
        <Text variant="caption">{description}</Text>
      </View>
    </View>
  );
}
