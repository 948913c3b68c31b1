const { getDefaultConfig } = require("expo/metro-config");

const config = getDefaultConfig(__dirname);

// A module runs when it is first used, so the first screen pays for no other.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: true, inlineRequires: true },
});

// In a browser the same icons are plain SVG, which spares loading react-native-svg.
config.resolver.resolveRequest = (context, name, platform) =>
  context.resolveRequest(
    context,
    platform === "web"
      ? name.replace(
          /^lucide-react-native(\/icons\/.+)/,
          "lucide-react/dist/esm$1.mjs",
        )
      : name,
    platform,
  );

module.exports = config;
