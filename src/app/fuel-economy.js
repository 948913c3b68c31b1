export { FuelEconomyScreen as default } from "../tools/fuel-economy/FuelEconomyScreen";
