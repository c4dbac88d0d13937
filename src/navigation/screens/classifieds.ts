import { ClassifiedAdScreen } from '../../screens/classifieds/ClassifiedAdScreen';
import { ClassifiedsScreen } from '../../screens/classifieds/ClassifiedsScreen';
import { CreateClassifiedAdScreen } from '../../screens/classifieds/CreateClassifiedAdScreen';
import { EditClassifiedAdScreen } from '../../screens/classifieds/EditClassifiedAdScreen';
import { MyClassifiedAdsScreen } from '../../screens/classifieds/MyClassifiedAdsScreen';
import type { ScreenDefinitions } from '../screenDefinition';

export type ClassifiedParamList = {
  Classifieds: undefined;
  ClassifiedAd: { classifiedAdId: string };
  MyClassifiedAds: undefined;
  CreateClassifiedAd: undefined;
  EditClassifiedAd: { classifiedAdId: string };
};

export const classifiedScreens: ScreenDefinitions<ClassifiedParamList> = {
  Classifieds: { component: ClassifiedsScreen, path: 'classifieds' },
  ClassifiedAd: {
    component: ClassifiedAdScreen,
    path: 'classifieds/:classifiedAdId',
  },
  MyClassifiedAds: { component: MyClassifiedAdsScreen, path: 'my-ads' },
  CreateClassifiedAd: { component: CreateClassifiedAdScreen, isModal: true },
  EditClassifiedAd: { component: EditClassifiedAdScreen, isModal: true },
};
