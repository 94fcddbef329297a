import type ko from '../ko/my';
import type { Translation } from '../translation';

export default {
  display: 'Display',
  language: 'Language',
  theme: 'Theme',
  themes: {
    system: 'System',
    light: 'Light',
    dark: 'Dark',
  },
  haptics: 'Haptics',
  hapticsHint: 'A short tap when a door opens or something is saved',
  account: 'Account',
  notificationSettings: 'Notification settings',
  changeNickname: 'Change nickname',
  signOut: 'Sign out',
  signOutTitle: 'Sign out?',
  signOutMessage: 'Saved content and drafts are removed from this phone.',
} satisfies Translation<typeof ko>;
