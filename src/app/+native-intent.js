export { firstPath as redirectSystemPath } from "../shell/firstPath";
