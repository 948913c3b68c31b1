export const tripCost = ({ distance, economy, price }) => {
  if (economy.equals(0)) return {};
  const fuel = distance.div(economy);
  return { fuel, cost: price?.mul(fuel) };
};
