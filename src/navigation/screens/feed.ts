import { CreatePostScreen } from '../../screens/feed/CreatePostScreen';
import type { ScreenDefinitions } from '../screenDefinition';

export type FeedParamList = {
  CreatePost: undefined;
};

export const feedScreens: ScreenDefinitions<FeedParamList> = {
  CreatePost: { component: CreatePostScreen, isModal: true },
};
