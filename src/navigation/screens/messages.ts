import { CommentsScreen } from '../../screens/messages/CommentsScreen';
import { ThreadScreen } from '../../screens/messages/ThreadScreen';
import type { ScreenDefinitions } from '../screenDefinition';

export type MessageParamList = {
  Thread: { userId: string; runId?: string; classifiedAdId?: string };
  Comments: { runId: string; isComposing?: boolean };
};

export const messageScreens: ScreenDefinitions<MessageParamList> = {
  Thread: {
    component: ThreadScreen,
    path: 'messages/:userId',
    idParam: 'userId',
  },
  Comments: {
    component: CommentsScreen,
    path: 'runs/:runId/comments',
    idParam: 'runId',
  },
};
