import Moon from "lucide-react-native/icons/moon";
import Sun from "lucide-react-native/icons/sun";

export const Sky = ({ isDaytime, label, size, color }) => {
  const Icon = isDaytime ? Sun : Moon;
  return <Icon role="img" aria-label={label} size={size} color={color} />;
};
