import type { Routes } from '../route';
import type { ProfileParams } from '../types';

export const profileRoutes: Routes<ProfileParams> = {
  Profile: {
    load: async () => (await import('../../screens/profile/ProfileScreen')).ProfileScreen,
    title: t => t('nav.profile'),
    path: 'profile',
    needs: 'member',
  },
  EditProfile: {
    load: async () => (await import('../../screens/profile/EditProfileScreen')).EditProfileScreen,
    title: t => t('profile.edit'),
    path: 'profile/edit',
    needs: 'member',
  },
};
