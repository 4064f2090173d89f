import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";

import { TieInScreen } from "../../../src/features/tie-ins/tie-in-screen";

export default function EditTieInRoute(): ReactNode {
  const { tieInId } = useLocalSearchParams<{ tieInId: string }>();
  return <TieInScreen recordId={tieInId} />;
}
