export { NewProjectScreen as default } from "../../../../src/features/projects/new-project-screen";
