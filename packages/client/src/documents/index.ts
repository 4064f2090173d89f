export { toDiskName } from "./file-names";
