import { KINDS } from "../../numbers/showNumber";
import { Row } from "../../ui/Field";
import { resultsOf, useForm } from "../../ui/form";
import { Result, Results } from "../../ui/Result";
import { Screen } from "../../ui/Screen";
import { NumberField } from "../../ui/TextField";
import { tripCost } from "./tripCost";

export const FuelCostScreen = () => {
  const form = useForm("fuel-cost");
  const distance = form.number("distance");
  const economy = form.number("economy");
  const price = form.number("price");
  const { fuel, cost } = resultsOf(tripCost, { distance, economy, price });

  return (
    <Screen title="Fuel cost">
      <NumberField label="Distance (km)" field={distance} />
      <Row>
        <NumberField label="Economy (km/L)" field={economy} />
        <NumberField label="Price per litre" field={price} />
      </Row>
      <Results>
        <Result name="cost" label="Cost" value={cost} main />
        <Result
          name="fuel"
          label="Fuel needed (L)"
          value={fuel}
          kind={KINDS.average}
        />
      </Results>
    </Screen>
  );
};
