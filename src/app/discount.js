export { DiscountScreen as default } from "../tools/discount/DiscountScreen";
