// Metro does these itself. Jest needs them named, to test the code as it ships.
const FOR_JEST = {
  plugins: ["@babel/plugin-transform-dynamic-import"],
  overrides: [
    { include: `${__dirname}/src`, plugins: ["babel-plugin-react-compiler"] },
  ],
};

module.exports = (api) => ({
  presets: ["babel-preset-expo"],
  ...(api.env("test") && FOR_JEST),
});
