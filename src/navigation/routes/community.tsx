import { CommunityScreen } from '../../screens/community/CommunityScreen';
import { MediaViewerScreen } from '../../screens/community/MediaViewerScreen';
import { MyContributionsScreen } from '../../screens/community/MyContributionsScreen';
import { ShelterWizardScreen } from '../../screens/wizard/ShelterWizardScreen';
import { Stack, Tab } from '../navigators';

export type CommunityParamList = {
  /** With `shelterId`, the wizard edits that shelter. */
  ShelterWizard: { shelterId?: string } | undefined;
  MyContributions: undefined;
  MediaViewer: { shelterId: string; mediaId: string };
};

export const communityTab = <Tab.Screen name="Community" component={CommunityScreen} />;

export const communityScreens = (
  <>
    <Stack.Screen name="ShelterWizard" component={ShelterWizardScreen} />
    <Stack.Screen name="MyContributions" component={MyContributionsScreen} />
    <Stack.Screen name="MediaViewer" component={MediaViewerScreen} />
  </>
);
