import BadgePercent from "lucide-react-native/icons/badge-percent";
import Banknote from "lucide-react-native/icons/banknote";
import Binary from "lucide-react-native/icons/binary";
import Calculator from "lucide-react-native/icons/calculator";
import CalendarDays from "lucide-react-native/icons/calendar-days";
import Flower from "lucide-react-native/icons/flower-2";
import Fuel from "lucide-react-native/icons/fuel";
import Gauge from "lucide-react-native/icons/gauge";
import Globe from "lucide-react-native/icons/globe";
import GraduationCap from "lucide-react-native/icons/graduation-cap";
import HandCoins from "lucide-react-native/icons/hand-coins";
import HeartPulse from "lucide-react-native/icons/heart-pulse";
import History from "lucide-react-native/icons/history";
import Landmark from "lucide-react-native/icons/landmark";
import PiggyBank from "lucide-react-native/icons/piggy-bank";
import Receipt from "lucide-react-native/icons/receipt";
import Ruler from "lucide-react-native/icons/ruler";
import Tag from "lucide-react-native/icons/tag";

/** Every tool, in the default order. An id is also the tool's route. */
export const TOOLS = [
  { id: "calculator", name: "Calculator", icon: Calculator },
  { id: "history", name: "History", icon: History },
  { id: "world-time", name: "World time", icon: Globe },
  { id: "units", name: "Units", icon: Ruler },
  { id: "currency", name: "Currency", icon: Banknote },
  { id: "tip", name: "Tip", icon: HandCoins },
  { id: "discount", name: "Discount", icon: BadgePercent },
  { id: "vat", name: "VAT", icon: Receipt },
  { id: "unit-price", name: "Unit price", icon: Tag },
  { id: "loan", name: "Loan", icon: Landmark },
  { id: "deposit", name: "Deposit", icon: PiggyBank },
  { id: "d-day", name: "D-Day", icon: CalendarDays },
  { id: "health", name: "Health", icon: HeartPulse },
  { id: "ovulation", name: "Ovulation", icon: Flower },
  { id: "grades", name: "Grades", icon: GraduationCap },
  { id: "fuel-economy", name: "Fuel economy", icon: Gauge },
  { id: "fuel-cost", name: "Fuel cost", icon: Fuel },
  { id: "number-base", name: "Number converter", icon: Binary },
];
