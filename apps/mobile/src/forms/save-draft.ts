import { isStorageFullError, type AccountStore } from "@rodbook/client";

/**
 * Stores `draft`, or removes it if it is null. On a full disk the typed values stay on screen, and
 * the save that follows reports the error.
 */
export function saveDraft(store: AccountStore, draftKey: string, draft: object | null): void {
  try {
    if (draft) store.drafts.setValue(draftKey, draft);
    else store.drafts.deleteValue(draftKey);
  } catch (error) {
    if (!isStorageFullError(error)) throw error;
  }
}
