// A browser draws SVG itself, which spares loading react-native-svg.
export const Svg = "svg";
export const Path = "path";
