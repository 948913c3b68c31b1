import { KINDS } from "../../numbers/formatNumber";
import { Row } from "../../ui/fields/Field";
import { resultsOf, useForm } from "../../ui/fields/form";
import { NumberField } from "../../ui/fields/NumberField";
import { Result, Results } from "../../ui/fields/Result";
import { Screen } from "../../ui/frame/Screen";
import { fuelEconomy } from "./fuelEconomy";

export const FuelEconomyScreen = () => {
  const form = useForm("fuel-economy");
  const distance = form.number("distance");
  const fuel = form.number("fuel");
  const { kmPerLitre, litresPer100Km } = resultsOf(fuelEconomy, {
    distance,
    fuel,
  });

  return (
    <Screen title="Fuel economy">
      <Row>
        <NumberField label="Distance (km)" field={distance} />
        <NumberField label="Fuel (L)" field={fuel} />
      </Row>
      <Results>
        <Result
          name="km-per-l"
          label="km/L"
          value={kmPerLitre}
          kind={KINDS.average}
          main
        />
        <Result
          name="l-per-100km"
          label="L/100 km"
          value={litresPer100Km}
          kind={KINDS.average}
          main
        />
      </Results>
    </Screen>
  );
};
