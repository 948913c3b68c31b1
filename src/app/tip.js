export { TipScreen as default } from "../tools/tip/TipScreen";
