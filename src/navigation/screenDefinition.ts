import type { ComponentType } from 'react';
import type { RootParamList, ScreenProps } from './types';

export interface ScreenDefinition<Name extends keyof RootParamList> {
  component: ComponentType<ScreenProps<Name>>;
  /** Slides up from the bottom, as creation forms do. */
  isModal?: boolean;
  /** The deep-link path pattern, such as 'runs/:runId'. */
  path?: string;
  /** Navigating to another value of this param opens a second screen, so the first keeps its state. */
  idParam?: string;
}

export type ScreenDefinitions<ParamList> = {
  [Name in keyof ParamList & keyof RootParamList]: ScreenDefinition<Name>;
};
