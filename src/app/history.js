export { HistoryScreen as default } from "../tools/calculator/HistoryScreen";
