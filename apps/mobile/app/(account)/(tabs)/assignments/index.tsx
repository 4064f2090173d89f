export { AssignmentsScreen as default } from "../../../../src/features/assignments/assignments-screen";
