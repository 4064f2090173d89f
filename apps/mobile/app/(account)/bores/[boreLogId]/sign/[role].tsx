import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";

import { SignOffScreen } from "../../../../../src/features/sign-offs/sign-off-screen";

export default function SignOffRoute(): ReactNode {
  const { boreLogId, role } = useLocalSearchParams<{ boreLogId: string; role: string }>();
  return <SignOffScreen boreLogId={boreLogId} role={role} />;
}
