afterEach(() => (globalThis.__DEV__ = true));

test("a development configuration that was compiled in release mode stops at launch", () => {
  globalThis.__DEV__ = false;

  expect(() => jest.isolateModules(() => require("./settings"))).toThrow(/https:\/\/ address.*pin-keys/);
});
