import { KINDS } from "../../numbers/showNumber";
import { Row } from "../../ui/Field";
import { resultsOf, useForm } from "../../ui/form";
import { Result, Results } from "../../ui/Result";
import { Screen } from "../../ui/Screen";
import { NumberField } from "../../ui/TextField";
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
