export { DeletedProjectsScreen as default } from "../../../../src/features/history/deleted-projects-screen";
