export { HomeRedirect as default } from "../src/navigation/home-redirect";
