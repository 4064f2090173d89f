import { ScreenErrorBoundary } from "../src/features/diagnostics/error-boundaries";

export { RootErrorBoundary as ErrorBoundary } from "../src/features/diagnostics/error-boundaries";
export { RootLayout as default } from "../src/navigation/root-layout";

export const unstable_settings = { screenErrorBoundary: ScreenErrorBoundary };
