export { CalculatorScreen as default } from "../tools/calculator/CalculatorScreen";
