import type { ParamListBase } from '@react-navigation/native';
import type { TFunction } from 'i18next';
import type { ComponentType } from 'react';

export interface Route {
  /** A dynamic import, so that the web fetches each screen's code apart. */
  load: () => Promise<ComponentType<never>>;
  title: (t: TFunction) => string;
  /** Under /app/, with `:name` for a parameter. Other parameters go in the query. */
  path: string;
  /** Anyone else sees an invitation to sign in, in the screen's place. */
  needs?: 'member' | 'staff';
  hasHeader?: false;
}

export type Routes<Params extends ParamListBase> = Record<keyof Params, Route>;
