import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";

import { NewEntryScreen } from "../../../src/features/assignments/new-entry-screen";

export default function NewEntryRoute(): ReactNode {
  const { date } = useLocalSearchParams<{ date?: string }>();
  return <NewEntryScreen requestedDate={date} />;
}
