import "@expo/metro-runtime";
import "./global.css";

import { SessionManager } from "@rodbook/client";
import { FakeNetwork } from "@rodbook/dev/stand-ins/fake-network";
import { App } from "@rodbook/mobile/src/app";
import type { PlatformServices } from "@rodbook/mobile/src/platform/platform-services";
import { registerRootComponent } from "expo";

import { addLargeTextControl } from "./large-text";
import { createPreviewCoreServices } from "./services/core";
import { createPreviewPhotoServices } from "./services/photo";
import { createPreviewLocationServices } from "./services/location";
import { createPreviewDocumentServices } from "./services/document";
import { createPreviewLinkServices } from "./services/link";
import { createPreviewReportServices } from "./services/report";

async function startPreview(): Promise<void> {
  const services: PlatformServices = {
    ...(await createPreviewCoreServices(new FakeNetwork())),
    ...createPreviewReportServices(),
    ...createPreviewLinkServices(),
    ...createPreviewDocumentServices(),
    ...createPreviewLocationServices(),
    ...createPreviewPhotoServices(),
  };
  addLargeTextControl();
  const session = new SessionManager(services);
  registerRootComponent(() => <App services={services} session={session} />);
}

void startPreview();
