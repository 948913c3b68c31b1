// The first screen's data is read while the router loads.
import "./src/shell/Launch";
import "expo-router/entry";
