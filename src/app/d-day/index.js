export { DDayScreen as default } from "../../tools/d-day/DDayScreen";
