export type AlertsParamList = {
  AlertDetail: { alertId: string };
};

export const alertsTab = <></>;

export const alertsScreens = <></>;
