export { NumberBaseScreen as default } from "../tools/number-base/NumberBaseScreen";
