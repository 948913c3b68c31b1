export { WorldTimeScreen as default } from "../../tools/world-time/WorldTimeScreen";
