export type RouteServices = object;
