import type { ComponentType } from 'react';

/** Maps a feature's route names to its screens, which read parameters with `useRouteParams`. */
export type RouteTable<RouteParams> = Record<keyof RouteParams, ComponentType>;
