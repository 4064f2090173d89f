import "./global.css";

import { SessionManager } from "@rodbook/client";
import { registerRootComponent } from "expo";
import { preventAutoHideAsync } from "expo-splash-screen";

import { App } from "./src/app";
import { logUncaughtErrors } from "./src/features/diagnostics/log-error";
import { startBackgroundSync } from "./src/platform/core/background-sync";
import { createPlatformServices } from "./src/platform/create-platform-services";

void preventAutoHideAsync();

const services = createPlatformServices();
const session = new SessionManager(services);
logUncaughtErrors(session);

// The system runs the task without mounting the app, so it is defined at module scope.
void startBackgroundSync(session);

registerRootComponent(() => <App services={services} session={session} />);
