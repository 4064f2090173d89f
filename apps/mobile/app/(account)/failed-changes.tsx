export { FailedChangesScreen as default } from "../../src/features/sync/failed-changes-screen";
