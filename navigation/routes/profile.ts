import type { Routes } from '../route';
import { unbuilt } from './unbuilt';

export type ProfileParams = {
  Profile: undefined;
};

export const profileRoutes: Routes<ProfileParams> = {
  Profile: { load: unbuilt, title: t => t('nav.profile'), path: 'profile', needs: 'member' },
};
