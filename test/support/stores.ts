import AsyncStorage from "@react-native-async-storage/async-storage";
import type { StoreApi } from "zustand";

type Store = StoreApi<unknown> & { persist?: { rehydrate(): Promise<void> | void } };

const stores = new Set<Store>();

/** Called by the Jest setup for every zustand store that the app creates. */
export function registerStore(store: Store): Store {
  stores.add(store);
  return store;
}

/** Gives every store the state that it has after a launch: its initial state, plus what AsyncStorage holds. */
export async function resetStores(): Promise<void> {
  const storedEntries = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  for (const store of stores) {
    store.setState(store.getInitialState(), true);
  }
  // A persisted store has just written its initial state to AsyncStorage.
  await AsyncStorage.clear();
  for (const [key, value] of storedEntries) {
    await AsyncStorage.setItem(key, value ?? "");
  }
  for (const store of stores) {
    await store.persist?.rehydrate();
  }
}
