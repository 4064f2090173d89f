import type { AxiosAdapter } from "axios";

/** Returns an adapter that gzips the body when `Content-Encoding` asks for it, as React Native does. */
export function addRequestCompression(
  adapter: AxiosAdapter,
  gzipText: (text: string) => Promise<unknown>,
): AxiosAdapter {
  return async (config) => {
    const isCompressed = config.headers.get("Content-Encoding") === "gzip";
    return adapter(isCompressed ? { ...config, data: await gzipText(config.data) } : config);
  };
}
