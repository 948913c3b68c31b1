import { changeSettings } from "../state/settings";
import { useDefaultCurrency } from "../tools/currency/currencies";
import { CurrencyPicker } from "../tools/currency/CurrencyPicker";
import { followDefaultCurrency } from "../tools/currency/pair";

const choose = (defaultCurrency) => {
  changeSettings({ defaultCurrency });
  followDefaultCurrency();
};

export const DefaultCurrencyScreen = () => (
  <CurrencyPicker
    title="Default currency"
    parent="/settings"
    chosen={useDefaultCurrency()}
    onChoose={choose}
  />
);
