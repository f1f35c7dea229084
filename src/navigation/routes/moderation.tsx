export type ModerationParamList = Record<never, never>;

export const moderationScreens = <></>;
