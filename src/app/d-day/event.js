export { EventScreen as default } from "../../tools/d-day/EventScreen";
