export { ScheduleScreen as default } from "../../tools/loan/ScheduleScreen";
