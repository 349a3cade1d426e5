module.exports = {
  // Read by `npx react-native-asset`, which links the fonts into both projects.
  assets: ['./src/assets/fonts'],
};
