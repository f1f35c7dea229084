export type TipsParamList = Record<never, never>;

export const tipsTab = <></>;

export const tipsScreens = <></>;
