export { NotFoundScreen as default } from "../home/NotFoundScreen";
