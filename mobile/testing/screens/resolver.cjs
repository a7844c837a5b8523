const reactNative = require("@react-native/jest-preset/jest/resolver");
const worklets = require("react-native-worklets/jest/resolver");

/** Jest takes one resolver, and these two packages each bring their own. */
module.exports = (request, options) =>
  worklets(request, {
    ...options,
    defaultResolver: (path, { extensions }) => reactNative(path, { ...options, extensions }),
  });
