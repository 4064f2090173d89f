import { Redirect } from "expo-router";
import type { ReactNode } from "react";

import { useIsSignedIn } from "../state/app-context";

export function HomeRedirect(): ReactNode {
  return <Redirect href={useIsSignedIn() ? "/projects" : "/sign-in"} />;
}
