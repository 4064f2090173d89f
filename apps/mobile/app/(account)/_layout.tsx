export { AccountLayout as default } from "../../src/navigation/account-layout";

export const unstable_settings = { anchor: "(tabs)" };
