import * as library from "react-native-passkeys";

const IP_ADDRESS = /^(\[.*\]|[\d.]+)$/;

/**
 * react-native-passkeys, or null if the page was opened by an IP address, to which no passkey can belong.
 * @returns {object | null}
 */
export function loadPasskeyLibrary() {
  return IP_ADDRESS.test(location.hostname) ? null : library;
}
