export { HistoryScreen as default } from "../tools/calculator/history/HistoryScreen";
