import { KINDS } from "../../numbers/formatNumber";
import { Button } from "../../ui/Button";
import { Row } from "../../ui/fields/Field";
import { useForm } from "../../ui/fields/form";
import { NumberField } from "../../ui/fields/NumberField";
import { Result } from "../../ui/fields/Result";
import { TextField } from "../../ui/fields/TextField";
import { Screen } from "../../ui/frame/Screen";
import { ItemBox } from "../../ui/lists/ItemBox";
import { Note } from "../../ui/Text";
import { comparePrices } from "./comparePrices";

const SLOTS = ["a", "b", "c", "d", "e"];
const LONGEST_LABEL = 20;

export const UnitPriceScreen = () => {
  const form = useForm("unit-price");
  // Each row keeps its text under a letter of its own; "rows" lists those in use.
  const slots = [...new Set(form.text("rows", "ab").text)].filter((slot) =>
    SLOTS.includes(slot),
  );
  const free = SLOTS.find((slot) => !slots.includes(slot));

  const rows = slots.map((slot) => ({
    slot,
    price: { ...form.number(`price-${slot}`), name: "price" },
    quantity: { ...form.number(`quantity-${slot}`), name: "quantity" },
    label: { ...form.text(`label-${slot}`), name: "label" },
  }));
  const { prices, hasMixedUnits } = comparePrices({
    items: rows.map(({ price, quantity, label }) => ({
      price: price.value,
      quantity: quantity.value,
      label: label.text,
    })),
  });

  const add = () =>
    form.edit({
      rows: slots.join("") + free,
      [`price-${free}`]: "",
      [`quantity-${free}`]: "",
      [`label-${free}`]: "",
    });
  const remove = (slot) =>
    form.edit({ rows: slots.join("").replace(slot, "") });

  return (
    <Screen title="Unit price">
      {rows.map(({ slot, price, quantity, label }, index) => (
        <ItemBox
          key={slot}
          title={`Item ${index + 1}`}
          mark={prices[index].isCheapest ? "Cheapest" : undefined}
          onDelete={rows.length > 1 ? () => remove(slot) : undefined}
        >
          <Row>
            <NumberField label="Price" field={price} />
            <NumberField label="Quantity" field={quantity} />
          </Row>
          <Row>
            <TextField
              label="Unit (optional)"
              field={label}
              limit={LONGEST_LABEL}
              autoCapitalize="none"
            />
            <Result
              name="per-piece"
              label={`Per ${label.text.trim() || "piece"}`}
              value={prices[index].perPiece}
              kind={KINDS.piece}
              stacked
            />
          </Row>
        </ItemBox>
      ))}
      {hasMixedUnits && (
        <Note>Items with different units are not compared.</Note>
      )}
      {free ? (
        <Button look="outlined" label="Add item" onPress={add} />
      ) : (
        <Note>At most 5 items are compared.</Note>
      )}
    </Screen>
  );
};
