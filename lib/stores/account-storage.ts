import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

type AccountStorage = { values: Record<string, unknown> };

/** Drafts and choices of the signed-in member. Sign-out and a change of membership clear them. */
export const useAccountStorage = create<AccountStorage>()(
  persist((): AccountStorage => ({ values: {} }), {
    name: 'madang.account',
    storage: createJSONStorage(() => AsyncStorage),
  }),
);

export function useAccountValue<Value>(key: string): Value | undefined {
  return useAccountStorage((state) => state.values[key] as Value | undefined);
}

export function getAccountValue<Value>(key: string): Value | undefined {
  return useAccountStorage.getState().values[key] as Value | undefined;
}

/** Stores a JSON value. `undefined` removes it. */
export function setAccountValue(key: string, value: unknown): void {
  useAccountStorage.setState(({ values }) => ({ values: { ...values, [key]: value } }));
}

export function clearAccountStorage(): void {
  useAccountStorage.setState({ values: {} });
}
