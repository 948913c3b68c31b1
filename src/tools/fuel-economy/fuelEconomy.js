export const fuelEconomy = ({ distance, fuel }) => ({
  kmPerLitre: fuel.equals(0) ? undefined : distance.div(fuel),
  litresPer100Km: distance.equals(0) ? undefined : fuel.mul(100).div(distance),
});
