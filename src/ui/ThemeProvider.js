import { useLayoutEffect } from "react";
import { useColorScheme } from "react-native";
import { settings } from "../state/settings";
import { useStored } from "../state/storage";
import { applyTheme } from "./platform/host";
import { PALETTES, ThemeContext } from "./theme";

export const ThemeProvider = ({ children }) => {
  const setting = useStored(settings, ({ theme }) => theme);
  const system = useColorScheme();
  const colors =
    PALETTES[setting === "system" ? system : setting] ?? PALETTES.light;

  useLayoutEffect(() => applyTheme(setting, colors), [setting, colors]);

  return <ThemeContext value={colors}>{children}</ThemeContext>;
};
