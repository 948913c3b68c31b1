export { FuelCostScreen as default } from "../tools/fuel-cost/FuelCostScreen";
