export type CommunityParamList = {
  ShelterWizard: { shelterId?: string } | undefined;
};

export const communityTab = <></>;

export const communityScreens = <></>;
