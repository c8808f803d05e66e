const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// Paper falls back on the Material icon set, whose glyph map the app never uses.
config.resolver.resolveRequest = (context, name, platform) =>
  context.resolveRequest(
    context,
    name.replace(/^(react-native-vector-icons)\/MaterialCommunityIcons$/, '$1/Ionicons'),
    platform,
  );

module.exports = config;
