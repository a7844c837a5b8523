// axios on Node's HTTP, behind the phone's radio: it can lose its signal, and it reads `{ uri }` form parts.
import { Blob } from "node:buffer";
import axios from "axios-on-node";
import { File } from "expo-file-system";
import NativeFormData from "react-native/Libraries/Network/FormData";
import { hardware } from "../hardware.js";

const NodeFormData = globalThis.FormData;
const http = axios.getAdapter("http");
globalThis.FormData = NativeFormData;

function withFilesRead(form) {
  const parts = new NodeFormData();
  for (const { fieldName, uri, name, type } of form.getParts()) {
    parts.append(fieldName, new Blob([new File(uri).bytesSync()], { type }), name);
  }
  return parts;
}

axios.defaults.proxy = false;
axios.defaults.adapter = async (config) => {
  if (hardware.network === "none") throw new axios.AxiosError("Network Error", "ERR_NETWORK", config, {});
  if (hardware.network === "login page") {
    const page = { status: 200, data: "<html>Welcome to Guest Wi-Fi</html>", config, request: {} };
    return { ...page, headers: { "content-type": "text/html" } };
  }
  return http(
    config.data instanceof NativeFormData ? { ...config, data: withFilesRead(config.data) } : config,
  );
};

export * from "axios-on-node";
export default axios;
