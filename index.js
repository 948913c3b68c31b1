// The first screen's data is read while the router loads.
import "./src/home/Launch";
import "expo-router/entry";
