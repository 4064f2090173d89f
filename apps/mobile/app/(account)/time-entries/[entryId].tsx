import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";

import { EditEntryScreen } from "../../../src/features/assignments/edit-entry-screen";

export default function EditEntryRoute(): ReactNode {
  const { entryId } = useLocalSearchParams<{ entryId: string }>();
  return <EditEntryScreen entryId={entryId} />;
}
