export { AddZoneScreen as default } from "../../tools/world-time/places/AddZoneScreen";
