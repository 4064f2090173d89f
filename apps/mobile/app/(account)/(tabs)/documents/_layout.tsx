export { TabStackLayout as default } from "../../../../src/navigation/tab-stack-layout";

export const unstable_settings = { anchor: "index" };
