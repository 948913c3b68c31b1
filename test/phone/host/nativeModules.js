// The native modules of React Native and of the libraries outside Expo.
import { cancel, later } from "./clock";
import { SAFE_AREA, SCREEN } from "./device";
import { report } from "./errors";
import { gestureHandler } from "./gestures";
import { frameOf } from "./layout";
import { registryOf, standIn, withConstants } from "./standIns";
import { asyncStorageOn } from "./storage";

// Libraries use these if they are there, and do without them if not.
const ABSENT = {
  BlobModule: undefined,
  EXDevLauncher: undefined,
  NativeIntersectionObserverCxx: undefined,
  NativeModulesProxy: undefined,
  NativeMutationObserverCxx: undefined,
  NativePerformanceCxx: undefined,
  NativeUnimoduleProxy: undefined,
  PlatformLocalStorage: undefined,
  RNC_AsyncSQLiteDBStorage: undefined,
  RNHapticFeedback: undefined,
  UIManager: undefined,
};

const installing = (name, proxy) =>
  standIn({ installTurboModule: () => Boolean((globalThis[name] = proxy)) });

// No worklet runs: whatever is sent to the UI thread gives an empty handle back.
const worklets = new Proxy(
  {},
  { get: (_, name) => () => !name.startsWith("synchronizableGet") && {} },
);

const reanimated = standIn({
  getStaticFeatureFlag: (name) => name === "USE_SYNCHRONIZABLE_FOR_MUTABLES",
});

const IDLE = { didTimeout: false, timeRemaining: () => 50 };

export const installNativeModules = ({ disk, link }) => {
  const linking = standIn({ getInitialURL: async () => link });

  globalThis.nativeModuleProxy = registryOf({
    ...ABSENT,
    AppState: withConstants({ initialAppState: "active" }),
    Appearance: standIn({ getColorScheme: () => "light" }),
    DeviceInfo: withConstants({
      Dimensions: { window: SCREEN, screen: SCREEN },
    }),
    IntentAndroid: linking,
    LinkingManager: linking,
    NativeDOMCxx: standIn({ getBoundingClientRect: frameOf }),
    NativeIdleCallbacksCxx: {
      requestIdleCallback: (call) => later(() => call(IDLE), 1),
      cancelIdleCallback: cancel,
    },
    NativeMicrotasksCxx: {
      queueMicrotask: (call) => void Promise.resolve().then(call).catch(report),
    },
    PlatformConstants: withConstants({
      reactNativeVersion: { major: 0, minor: 86, patch: 3 },
      osVersion: "26.0",
      Version: 35,
    }),
    SettingsManager: withConstants({ settings: {} }),
    SourceCode: withConstants({ scriptURL: "file:///app/main.jsbundle" }),

    ReanimatedModule: installing("__reanimatedModuleProxy", reanimated),
    RNCAsyncStorage: asyncStorageOn(disk),
    RNCNetInfo: standIn({
      getCurrentState: async () => ({ type: "wifi", isConnected: true }),
    }),
    RNCSafeAreaContext: withConstants({ initialWindowMetrics: SAFE_AREA }),
    RNGestureHandlerModule: gestureHandler,
    WorkletsModule: installing("__workletsModuleProxy", worklets),
  });
};
