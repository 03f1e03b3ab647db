import type { RouteTable } from '@/navigation/routeTable';
import { LowTreatmentScreen } from '@/screens/entry/LowTreatment.screen';

import { FoodFormScreen } from './FoodForm.screen';
import { FoodsScreen } from './Foods.screen';

export type FoodsRouteParams = {
  Foods: undefined;
  FoodForm: { foodId?: string };
  LowTreatment: undefined;
};

export const foodsRoutes: RouteTable<FoodsRouteParams> = {
  Foods: FoodsScreen,
  FoodForm: FoodFormScreen,
  LowTreatment: LowTreatmentScreen,
};
