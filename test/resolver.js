const reactNativeResolver = require("@react-native/jest-preset/jest/resolver");

const HAS_JS_VERSION = /react-native-(reanimated|worklets)/;

// The real Reanimated runs under Jest if its .native files are passed over.
module.exports = (request, options) =>
  reactNativeResolver(
    request,
    HAS_JS_VERSION.test(options.basedir) || HAS_JS_VERSION.test(request)
      ? {
          ...options,
          extensions: options.extensions?.filter(
            (extension) => !extension.includes("native"),
          ),
        }
      : options,
  );
