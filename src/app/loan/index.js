export { LoanScreen as default } from "../../tools/loan/LoanScreen";
