export { HealthScreen as default } from "../tools/health/HealthScreen";
