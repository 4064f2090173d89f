import { getStringAsync, setStringAsync } from "expo-clipboard";
import { Share } from "react-native";

import type { LinkServices } from "./link-services";

export function createLinkServices(): LinkServices {
  return {
    copyText: async (text) => {
      await setStringAsync(text);
    },
    readClipboardText: () => getStringAsync(),
    // expo-sharing accepts only files on Android. Android reads `title`, and iOS `subject`.
    shareText: async ({ subject, message }) => {
      await Share.share({ title: subject, message }, { subject });
    },
  };
}
