import { router } from "expo-router";
import { useState } from "react";
import { changeSettings, DECIMAL_CHOICES, settings } from "../state/settings";
import { clearAllData, useStored } from "../state/storage";
import { currencyOf, useDefaultCurrency } from "../tools/currency/currencies";
import { refreshRates } from "../tools/currency/rateCache";
import { Button } from "../ui/Button";
import { ConfirmDialog } from "../ui/feedback/Dialog";
import { showToast } from "../ui/feedback/toast";
import { ChoiceField } from "../ui/fields/ChoiceField";
import { Field, Opener } from "../ui/fields/Field";
import { optionsOf } from "../ui/fields/form";
import { SwitchField } from "../ui/fields/SwitchField";
import { Screen } from "../ui/frame/Screen";
import { Note } from "../ui/Text";
import { Credits } from "./Credits";

const THEMES = optionsOf({ system: "System", light: "Light", dark: "Dark" });
const DECIMALS = [
  { value: "auto", label: "Auto" },
  ...DECIMAL_CHOICES.map(String).map((value) => ({ value, label: value })),
];

const clear = () =>
  clearAllData().then(
    () => {
      showToast("All data cleared");
      // As after a first launch, so that Currency works offline.
      refreshRates();
    },
    () => showToast("Couldn't clear the data."),
  );

export const SettingsScreen = () => {
  const { theme, decimals, thousandsSep, analyticsEnabled, opensOnCalculator } =
    useStored(settings);
  const currency = currencyOf(useDefaultCurrency());
  const [isAsking, setIsAsking] = useState(false);

  return (
    <Screen title="Settings">
      <ChoiceField
        label="Theme"
        field={{
          name: "theme",
          value: theme,
          options: THEMES,
          onChange: (next) => changeSettings({ theme: next }),
        }}
      />
      <ChoiceField
        label="Decimal places"
        field={{
          name: "decimals",
          value: String(decimals ?? "auto"),
          options: DECIMALS,
          onChange: (next) =>
            changeSettings({ decimals: next === "auto" ? null : Number(next) }),
        }}
      />
      <Field label="Default currency">
        <Opener
          testID="field-default-currency"
          label="Default currency"
          text={currency.code}
          detail={currency.name}
          onPress={() => router.navigate("/settings/currency")}
        />
      </Field>
      <SwitchField
        name="thousands"
        label="Thousands separator"
        value={thousandsSep}
        onChange={(isOn) => changeSettings({ thousandsSep: isOn })}
      />
      <SwitchField
        name="open-on-calculator"
        label="Open on the calculator"
        value={opensOnCalculator}
        onChange={(isOn) => changeSettings({ opensOnCalculator: isOn })}
      />
      <Field>
        <SwitchField
          name="analytics"
          label="Allow analytics"
          value={analyticsEnabled}
          onChange={(isOn) => changeSettings({ analyticsEnabled: isOn })}
        />
        <Note>
          This app collects nothing, whichever you choose. All your data stays
          on this device.
        </Note>
      </Field>
      <Button
        look="outlined"
        tone="danger"
        label="Clear all data"
        onPress={() => setIsAsking(true)}
      />
      <Credits />
      {isAsking && (
        <ConfirmDialog
          title="Clear all data?"
          message="Your history, clocks, events, grades, health and cycle entries and settings will be deleted. This cannot be undone."
          verb="Clear"
          onConfirm={clear}
          onClose={() => setIsAsking(false)}
        />
      )}
    </Screen>
  );
};
