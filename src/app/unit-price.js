export { UnitPriceScreen as default } from "../tools/unit-price/UnitPriceScreen";
