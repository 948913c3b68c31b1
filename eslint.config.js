const { readdirSync } = require("node:fs");
const expo = require("eslint-config-expo/flat");
const { defineConfig, globalIgnores } = require("eslint/config");
const globals = require("globals");
const compiles = require("./scripts/compiler-rule");

// A folder imports only from those after it, and no tool from another.
const LAYERS = [
  "app",
  "shell",
  "home",
  "settings",
  "tools",
  "ui",
  "state",
  "time",
  "numbers",
  "text",
  "memo",
];

const CALCULATOR = [
  "history",
  "display",
  "keypad",
  "paste",
  "actions",
  "entries",
  "sum",
];

const downwards = (root, layers, files = "") =>
  layers.slice(1).map((layer, index) => ({
    target: `${root}/${layer}${files}`,
    from: layers.slice(0, index + 1).map((above) => `${root}/${above}`),
  }));

const zones = [
  ...downwards("src", LAYERS),
  ...downwards("src/tools/calculator", CALCULATOR, "/!(*.test).js"),
  ...readdirSync(`${__dirname}/src/tools`).map((tool) => ({
    target: `src/tools/${tool}`,
    from: "src/tools",
    except: [`./${tool}`],
  })),
];

module.exports = defineConfig([
  globalIgnores(["dist", "**/build", ".expo", "android", "ios"]),
  expo,
  {
    rules: {
      "import/no-restricted-paths": ["error", { basePath: __dirname, zones }],
      "no-eval": "error",
      "no-new-func": "error",
      "no-restricted-imports": [
        "error",
        {
          name: "date-fns",
          message: "Import one function: the root adds them all.",
        },
      ],
    },
  },
  {
    files: ["src/**/*.js"],
    ignores: ["**/*.test.js"],
    plugins: { compiler: { rules: { compiles } } },
    rules: {
      "compiler/compiles": "error",
      "no-restricted-syntax": [
        "error",
        {
          selector:
            "CallExpression[callee.name!='memo'] > FunctionExpression[id.name=/^[A-Z]/]",
          message:
            "The React Compiler does not see a component here. Declare it as a const, and pass that.",
        },
      ],
    },
  },
  {
    files: [
      "*.js",
      "scripts/**",
      "bench/**",
      "e2e/**",
      "test/**",
      "**/*.test.js",
    ],
    languageOptions: { globals: globals.node },
  },
  {
    files: ["test/**", "**/*.test.js"],
    languageOptions: { globals: globals.jest },
  },
  {
    // These import from scripts/package.json, which the ordinary install leaves out.
    files: ["scripts/make-*.mjs"],
    rules: { "import/no-unresolved": "off" },
  },
]);
