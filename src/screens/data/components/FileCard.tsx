import { View } from 'react-native';

import { Card, type IconComponent, IconTile, Text, useIsLargeText } from '@/components';

interface FileCardProps {
  icon: IconComponent;
  title: string;
  detail: string;
  fileName: string;
}

/** Identifies the picked file at the top of a preview. */
export function FileCard({ icon, title, detail, fileName }: FileCardProps) {
  const isLargeText = useIsLargeText();
  return (
    <Card className="flex-row items-center gap-4">
      {!isLargeText && <IconTile icon={icon} tone="link" size="large" />}
      <View className="flex-1 gap-0.5">
        <Text variant="heading" role="heading">
          {title}
        </Text>
        <Text variant="label">{detail}</Text>
        <Text variant="caption" numberOfLines={1} ellipsizeMode="middle">
          {fileName}
        </Text>
      </View>
    </Card>
  );
}
