export type SettingsParamList = Record<never, never>;

export const settingsTab = <></>;

export const settingsScreens = <></>;
