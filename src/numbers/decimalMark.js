import { deviceMarks } from "./marks";

export const decimalMark = () => deviceMarks().point;
