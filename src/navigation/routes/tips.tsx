import { GoBagScreen } from '../../screens/tips/GoBagScreen';
import { TipArticleScreen } from '../../screens/tips/TipArticleScreen';
import { TipsScreen } from '../../screens/tips/TipsScreen';
import { Stack, Tab } from '../navigators';

export type TipsParamList = {
  TipArticle: { articleId: string };
  GoBag: undefined;
};

export const tipsTab = <Tab.Screen name="Tips" component={TipsScreen} />;

export const tipsScreens = (
  <>
    <Stack.Screen name="TipArticle" component={TipArticleScreen} />
    <Stack.Screen name="GoBag" component={GoBagScreen} />
  </>
);
