import type { ScreenDefinitions } from '../screenDefinition';

export type FeedParamList = {
  CreatePost: undefined;
};

export const feedScreens: ScreenDefinitions<FeedParamList> = {};
