import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";

import { AcceptShareScreen } from "../../../src/features/shares/accept-share-screen";

export default function AcceptShareRoute(): ReactNode {
  const { token } = useLocalSearchParams<{ token: string }>();
  return <AcceptShareScreen key={token} rawToken={token} />;
}
