import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { LOGO_PATH } from './logoGeometry';
import { useThemeColors } from './theme';

/** The app's icon. */
export function Logo({ size = 88 }: { size?: number }) {
  const { onAccent } = useThemeColors();
  return (
    <View
      aria-hidden
      className="items-center justify-center bg-accent"
      style={{ width: size, height: size, borderRadius: size * 0.26 }}
    >
      <Svg width={size * 0.72} height={size * 0.72} viewBox="0 0 100 100">
        <Path d={LOGO_PATH} fill={onAccent} fillRule="evenodd" />
      </Svg>
    </View>
  );
}
