import js from "@eslint/js";
import jsdoc from "eslint-plugin-jsdoc";
import react from "eslint-plugin-react";
import reactHooks from "eslint-plugin-react-hooks";
import globals from "globals";

const TESTS = ["**/*.test.js", "**/*.test.jsx", "**/testing/**"];

const layer = (name) => [`@/${name}/**`, `**/${name}/*`, `**/${name}/*/*`];
const PLATFORM = ["react", "react-native", "react-native-*", "expo", "expo-*", "@expo/*", "node:*"];

/** Imports point one way. Each entry names what some files may not reach. */
const forbid = (files, group, message, ignores = []) => ({
  files,
  ignores: [...TESTS, ...ignores],
  rules: { "no-restricted-imports": ["error", { patterns: [{ group, message }] }] },
});

export default [
  { ignores: ["**/dist/", "**/.expo/", ".data/", "mobile/android/", "mobile/ios/"] },
  js.configs.recommended,
  {
    files: ["**/*.{js,jsx,cjs}"],
    plugins: { jsdoc },
    linterOptions: { reportUnusedDisableDirectives: "error" },
    rules: {
      eqeqeq: "error",
      "no-empty": "error",
      "no-unused-vars": ["error", { ignoreRestSiblings: true, argsIgnorePattern: "^_" }],
      "prefer-const": "error",
      "jsdoc/check-param-names": ["error", { checkDestructured: false }],
      "jsdoc/require-jsdoc": [
        "error",
        { publicOnly: true, require: { FunctionDeclaration: true, ArrowFunctionExpression: true } },
      ],
    },
  },
  {
    files: [
      "*.js",
      "**/*.cjs",
      "{backend,bench,compat,e2e,fixtures,scripts}/**",
      "{mobile,web}/*.config.js",
      ...TESTS,
    ],
    languageOptions: { globals: globals.node },
  },
  {
    files: ["{web/src,e2e,bench,backend/src/demo/public}/**", "mobile/**/*.web.js"],
    languageOptions: { globals: globals.browser },
  },
  {
    files: ["mobile/**"],
    languageOptions: {
      globals: {
        ...globals["shared-node-browser"],
        __DEV__: "readonly",
        requestAnimationFrame: "readonly",
        process: "readonly",
      },
    },
  },
  {
    files: ["mobile/testing/screens/**", "mobile/**/*.screen.test.js"],
    languageOptions: { globals: globals.jest },
  },
  {
    files: ["{mobile,web}/**/*.{js,jsx}"],
    plugins: { react, "react-hooks": reactHooks },
    languageOptions: { parserOptions: { ecmaFeatures: { jsx: true } } },
    settings: { react: { version: "19.2" } },
    rules: {
      "react/jsx-key": "error",
      "react/jsx-no-undef": "error",
      "react/jsx-uses-vars": "error",
      "react/no-danger": "error",
      "react-hooks/rules-of-hooks": "error",
      "react-hooks/exhaustive-deps": "error",
    },
  },
  forbid(
    ["domain/**"],
    [...PLATFORM, "**/backend/**", "**/mobile/**", "**/web/**"],
    "Rules are pure: no I/O.",
  ),
  forbid(
    ["mobile/app/**", "mobile/src/components/**"],
    [...layer("db"), ...layer("services"), "expo-sqlite", "axios"],
    "Screens reach services through hooks.",
  ),
  forbid(
    ["mobile/src/hooks/**", "mobile/src/store/**"],
    [...layer("db"), ...layer("components")],
    "Hooks and stores call services.",
  ),
  forbid(
    ["mobile/src/services/**"],
    [...PLATFORM, "@/**", ...["components", "hooks", "store", "device"].flatMap(layer)],
    "Services are given the device, so that they also run under Node.",
  ),
  forbid(
    ["mobile/src/db/**"],
    [...PLATFORM, "@/**", ...["components", "hooks", "store", "device", "services"].flatMap(layer)],
    "The database layer holds only SQL.",
  ),
  forbid(
    ["mobile/src/device/**"],
    ["components", "hooks", "store", "services", "db"].flatMap(layer),
    "Device modules only wrap the platform.",
  ),
  forbid(["backend/src/**"], layer("demo"), "Production never imports the demo.", [
    "backend/src/demo/**",
    "backend/src/cli/demo.command.js",
  ]),
  forbid(
    ["backend/src/routes/**"],
    [...layer("db"), ...layer("demo")],
    "Routes parse, call a service and reply.",
  ),
  forbid(
    ["backend/src/services/**"],
    ["express", ...["routes", "middleware", "demo"].flatMap(layer)],
    "Services know nothing of HTTP.",
  ),
  forbid(
    ["backend/src/db/**"],
    ["routes", "middleware", "services", "demo"].flatMap(layer),
    "The database layer holds only queries.",
  ),
  forbid(["web/**"], ["**/backend/**", "**/mobile/**"], "The site uses only the public API."),
];
