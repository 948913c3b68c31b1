export { ZoneScreen as default } from "../../tools/world-time/ZoneScreen";
