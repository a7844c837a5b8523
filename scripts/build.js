import { ensureBuilt } from "./lib/builds.js";
import { ensureInstalled } from "./lib/install.js";

ensureInstalled();
ensureBuilt();
