import {
  createNavigationContainerRef,
  useNavigation,
  useRoute,
  type RouteProp,
} from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import type { RootStackParamList, TabParamList } from './routes';

/** For code outside a screen. It is ready when the effects of the root hooks run. */
export const navigationRef = createNavigationContainerRef<RootStackParamList>();

export function useAppNavigation() {
  return useNavigation<NativeStackNavigationProp<RootStackParamList>>();
}

/** Returns the parameters of the current route, whose name is `Name`. */
export function useRouteParams<Name extends keyof RootStackParamList>(): RootStackParamList[Name] {
  return useRoute<RouteProp<RootStackParamList>>().params as RootStackParamList[Name];
}

/** Closes every stack screen and shows `tabName`. */
export function showTab(tabName: keyof TabParamList): void {
  navigationRef.navigate('Tabs', { screen: tabName }, { pop: true });
}
