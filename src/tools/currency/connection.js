import NetInfo from "@react-native-community/netinfo";

// Left to itself, NetInfo calls a Google address to see if the internet is there.
NetInfo.configure({
  reachabilityShouldRun: () => false,
  shouldFetchWiFiSSID: false,
});

// `isConnected` is null until it is known, which is not offline.
const saysOffline = ({ isConnected }) => isConnected === false;

export const isOffline = async () => saysOffline(await NetInfo.refresh());

export const useIsOffline = () => saysOffline(NetInfo.useNetInfo());
