export { OvulationScreen as default } from "../tools/ovulation/OvulationScreen";
