// axios on Node's HTTP, behind the phone's radio. FormData comes first, since axios notes the class as it loads.
import { withFilesRead } from "./formData.js";
import { Agent } from "node:http";
import { gzipSync } from "node:zlib";
import axios from "axios-on-node";
import { hardware } from "../hardware.js";

const http = axios.getAdapter("http");

axios.defaults.proxy = false;
// Jest loads axios afresh for each file, and every copy would add its listeners to the shared agent's sockets.
axios.defaults.httpAgent = new Agent();
axios.defaults.adapter = async (config) => {
  if (hardware.network === "none") throw new axios.AxiosError("Network Error", "ERR_NETWORK", config, {});
  if (hardware.network === "login page") {
    const page = { status: 200, data: "<html>Welcome to Guest Wi-Fi</html>", config, request: {} };
    return { ...page, headers: { "content-type": "text/html" } };
  }
  // React Native gzips a text body that has this header. On Android it drops the header from any other.
  if (typeof config.data !== "string") config.headers.delete("Content-Encoding");
  const isGzipped = config.headers.get("Content-Encoding") === "gzip";
  return http({ ...config, data: isGzipped ? gzipSync(config.data) : withFilesRead(config.data) });
};

export * from "axios-on-node";
export default axios;
