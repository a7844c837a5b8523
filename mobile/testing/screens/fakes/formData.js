// The app sees React Native's FormData, whose `{ uri }` parts the phone reads from disk as it sends them.
import { Blob } from "node:buffer";
import { File } from "expo-file-system";
import NativeFormData from "react-native/Libraries/Network/FormData";

const NodeFormData = globalThis.FormData;
globalThis.FormData = NativeFormData;

/** A request's body as Node can send it. */
export function withFilesRead(body) {
  if (!(body instanceof NativeFormData)) return body;
  const parts = new NodeFormData();
  for (const { fieldName, uri, name, type } of body.getParts()) {
    parts.append(fieldName, new Blob([new File(uri).bytesSync()], { type }), name);
  }
  return parts;
}
