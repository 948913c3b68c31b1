import { StatusBar } from "expo-status-bar";
import { StrictMode } from "react";
import { Navigator } from "../home/Navigator";
import { ThemeProvider } from "../ui/ThemeProvider";
import { Toasts } from "../ui/Toasts";

// A screen that is opened directly still has Home under it.
export const unstable_settings = { anchor: "index" };

const Layout = () => (
  <StrictMode>
    <ThemeProvider>
      <Toasts>
        {/* The bar behind it is violet in both themes. */}
        <StatusBar style="light" />
        <Navigator />
      </Toasts>
    </ThemeProvider>
  </StrictMode>
);

export default Layout;
