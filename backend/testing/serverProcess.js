import { keepHeapSmall } from "../src/cli/lifecycle.js";
import { readSettings } from "../src/config/settings.js";
import { startDemo } from "../src/demo/index.js";

keepHeapSmall();
const server = await startDemo(readSettings(JSON.parse(process.argv[2])), { seed: false });

// It also stops when the test that started it has gone.
const stop = () => server.close().then(() => process.exit());
process.once("SIGTERM", stop).once("disconnect", stop);
process.send(server.url);
