import type { TokenStore } from "@rodbook/client";
import {
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  deleteItemAsync,
  getItemAsync,
  setItemAsync,
} from "expo-secure-store";

const STORAGE_KEY = "session";
// With the default accessibility, the background task cannot read the tokens on a locked iPhone.
const OPTIONS = { keychainAccessible: AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const tokenStore: TokenStore = {
  read: () => getItemAsync(STORAGE_KEY, OPTIONS),
  write: (value) => setItemAsync(STORAGE_KEY, value, OPTIONS),
  clear: () => deleteItemAsync(STORAGE_KEY, OPTIONS),
};
