import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";

import {
  NewCrossingScreen,
  type NewCrossingParams,
} from "../../../src/features/crossings/new-crossing-screen";

export default function NewCrossingRoute(): ReactNode {
  const params = useLocalSearchParams<NewCrossingParams>();
  return <NewCrossingScreen {...params} />;
}
