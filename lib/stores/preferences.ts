import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

export type Preferences = {
  language: 'system' | 'ko' | 'en';
  theme: 'system' | 'light' | 'dark';
  hapticsEnabled: boolean;
  introductionSeen: boolean;
};

/** Settings of this phone. They survive sign-out. */
export const usePreferences = create<Preferences>()(
  persist((): Preferences => ({ language: 'system', theme: 'system', hapticsEnabled: true, introductionSeen: false }), {
    name: 'madang.preferences',
    storage: createJSONStorage(() => AsyncStorage),
  }),
);
