import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

export type Preferences = {
  language: 'system' | 'ko' | 'en';
  theme: 'system' | 'light' | 'dark';
  textSize: 'system' | 'large' | 'larger' | 'largest';
  hapticsEnabled: boolean;
  introductionSeen: boolean;
};

const defaults: Preferences = {
  language: 'system',
  theme: 'system',
  textSize: 'system',
  hapticsEnabled: true,
  introductionSeen: false,
};

/** Settings of this phone. They survive sign-out. */
export const usePreferences = create<Preferences>()(
  persist(() => defaults, {
    name: 'madang.preferences',
    storage: createJSONStorage(() => AsyncStorage),
  }),
);
