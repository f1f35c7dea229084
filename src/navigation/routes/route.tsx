export type RouteParamList = {
  RoutePicker: { shelterId: string };
};

export const routeScreens = <></>;
