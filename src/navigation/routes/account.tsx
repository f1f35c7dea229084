export type AccountParamList = {
  SignIn: undefined;
};

export const accountScreens = <></>;
