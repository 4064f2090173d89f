/** Returns the value of `EXPO_PUBLIC_API_URL` with no trailing slash, or throws if it is unusable. */
export function parseApiUrl(
  value: string | undefined,
  { requireHttps }: { requireHttps: boolean },
): string {
  const apiUrl = (value ?? "").trim().replace(/\/+$/, "");
  const pattern = requireHttps ? /^https:\/\/\S+$/i : /^https?:\/\/\S+$/i;
  if (!pattern.test(apiUrl)) {
    throw new Error(
      `EXPO_PUBLIC_API_URL must be an ${requireHttps ? "https" : "http or https"} URL; received "${apiUrl}"`,
    );
  }
  return apiUrl;
}
