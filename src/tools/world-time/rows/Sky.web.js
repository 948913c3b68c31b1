import Moon from "lucide-react-native/icons/moon";
import Sun from "lucide-react-native/icons/sun";

export const Sky = ({ isDaytime, ...props }) =>
  isDaytime ? <Sun {...props} /> : <Moon {...props} />;
