export { PickCurrencyScreen as default } from "../../tools/currency/CurrencyPicker";
