// The first screen's data is read while the router loads.
import "./src/home/useIsReady";
import "expo-router/entry";
