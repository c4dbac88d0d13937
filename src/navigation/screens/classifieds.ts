import type { ScreenDefinitions } from '../screenDefinition';

export type ClassifiedParamList = {
  Classifieds: undefined;
  ClassifiedAd: { classifiedAdId: string };
};

export const classifiedScreens: ScreenDefinitions<ClassifiedParamList> = {};
