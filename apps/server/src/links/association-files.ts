/** The builds of the app that may open this server's share links. */
export interface AppIdentities {
  /** Each is `<team id>.<bundle identifier>`. */
  iosAppIds: string[];
  androidPackageName: string;
  /** The SHA-256 fingerprints of the signing certificates. */
  androidFingerprints: string[];
}

/** Returns `apple-app-site-association`, or null if no iOS app is configured. */
export function buildAppleAssociation(identities: AppIdentities | undefined): object | null {
  if (!identities?.iosAppIds.length) return null;
  return {
    applinks: { details: [{ appIDs: identities.iosAppIds, components: [{ "/": "/s/*" }] }] },
  };
}

/** Returns `assetlinks.json`, or null if no Android app is configured. */
export function buildAssetLinks(identities: AppIdentities | undefined): object | null {
  if (!identities?.androidFingerprints.length) return null;
  return [
    {
      relation: ["delegate_permission/common.handle_all_urls"],
      target: {
        namespace: "android_app",
        package_name: identities.androidPackageName,
        sha256_cert_fingerprints: identities.androidFingerprints,
      },
    },
  ];
}
