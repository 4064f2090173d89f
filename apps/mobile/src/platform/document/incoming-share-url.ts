/** Returns whether `url` is the one with which expo-sharing opens the app. */
export function isIncomingShareUrl(url: string | null): boolean {
  return url !== null && /^rodbook:\/\/expo-sharing\/?$/.test(url);
}
