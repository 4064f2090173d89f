import { startTemporaryServer, type TemporaryServer } from "./server/temporary-server";

declare global {
  /** Shared with the global teardown; test files cannot read it. */
  var testServer: TemporaryServer | undefined;
}

/** Starts the one real server of this Jest run, and passes its addresses to the workers. */
export default async function startTestServer(): Promise<void> {
  try {
    globalThis.testServer = await startTemporaryServer();
  } catch (error) {
    // Jest would print a thrown error with its own prefix and a stack trace.
    console.error(`\n${(error as Error).message}`);
    process.exit(1);
  }
  process.env.TEST_SERVER_URL = globalThis.testServer.url;
  process.env.TEST_DATABASE_URL = globalThis.testServer.databaseUrl;
  process.env.TEST_MEDIA_DIRECTORY = globalThis.testServer.mediaDirectory;
}
