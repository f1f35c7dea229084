import { BulkCloseScreen } from '../../screens/moderation/bulkClose/BulkCloseScreen';
import { ModerationItemScreen } from '../../screens/moderation/item/ModerationItemScreen';
import { ModerationLogScreen } from '../../screens/moderation/log/ModerationLogScreen';
import { ModeratorGate } from '../../screens/moderation/ModeratorGate';
import { ModerationQueueScreen } from '../../screens/moderation/queue/ModerationQueueScreen';
import { Stack } from '../navigators';

export type ModerationParamList = {
  ModerationQueue: undefined;
  ModerationItem: { shelterId: string };
  ModerationLog: undefined;
  BulkClose: undefined;
};

export const moderationScreens = (
  <Stack.Group screenLayout={({ children }) => <ModeratorGate>{children}</ModeratorGate>}>
    <Stack.Screen name="ModerationQueue" component={ModerationQueueScreen} />
    <Stack.Screen name="ModerationItem" component={ModerationItemScreen} />
    <Stack.Screen name="ModerationLog" component={ModerationLogScreen} />
    <Stack.Screen name="BulkClose" component={BulkCloseScreen} />
  </Stack.Group>
);
