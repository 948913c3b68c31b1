export { CurrencyScreen as default } from "../../tools/currency/CurrencyScreen";
