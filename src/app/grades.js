export { GradesScreen as default } from "../tools/grades/GradesScreen";
