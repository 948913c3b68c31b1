export { DefaultCurrencyScreen as default } from "../../settings/DefaultCurrencyScreen";
