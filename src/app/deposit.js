export { DepositScreen as default } from "../tools/deposit/DepositScreen";
