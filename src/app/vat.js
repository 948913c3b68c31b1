export { VatScreen as default } from "../tools/vat/VatScreen";
