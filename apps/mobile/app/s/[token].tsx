import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";

import { ShareLinkRedirect } from "../../src/features/shares/share-link-redirect";

export default function ShareLinkRoute(): ReactNode {
  const { token } = useLocalSearchParams<{ token: string }>();
  return <ShareLinkRedirect rawToken={token} />;
}
