import { formatNumber, KINDS } from "../../../numbers/formatNumber";
import { useNumberFormat } from "../../../state/settings";
import { Touchable } from "../../../ui/Button";
import { Text } from "../../../ui/Text";
import { useSum } from "../actions/currentSum";
import { rewriteSum } from "../actions/sumActions";
import { Figure } from "../Figure";
import { cellsOf } from "../sum/editing";
import { percentOffer } from "../sum/percentOffer";
import { useStyle } from "./Display.style";

const MOST_NAMED = 2;

const ifWithPercent = (sum) => (sum.cells.includes("%") ? sum : undefined);

const formatShares = (percents, format) => {
  if (percents.length > MOST_NAMED) return "each % as a share";
  const exact = { ...format, decimals: null };
  return percents
    .map((percent) => {
      const size = formatNumber(percent.abs(), KINDS.sum, exact);
      return `${size}% ${percent.lt(0) ? "off" : "on top"}`;
    })
    .join(", ");
};

const Offer = ({ cells, value, percents, width, scale }) => {
  const style = useStyle();
  const format = useNumberFormat();
  const size = 16 * scale;

  return (
    <Touchable
      testID="percent-offer"
      accessibilityHint="Rewrites the sum"
      style={style.offer}
      onPress={() => rewriteSum(cells)}
    >
      <Text
        tone="accent"
        allowFontScaling={false}
        style={[style.name, { fontSize: size }]}
      >
        {`With ${formatShares(percents, format)}:\u00a0`}
      </Text>
      <Figure
        text={formatNumber(value, KINDS.sum, format)}
        size={size}
        room={width}
        tone="accent"
        bold
      />
    </Touchable>
  );
};

/** What most people mean by a sum that adds or subtracts percentages. */
export const PercentOffer = (sizes) => {
  const sum = useSum(ifWithPercent);
  const offer = sum && percentOffer(cellsOf(sum));
  return offer && <Offer {...offer} {...sizes} />;
};
