export type GuidanceParamList = Record<never, never>;

export const guidanceScreens = <></>;
