export { UnitsScreen as default } from "../tools/units/UnitsScreen";
