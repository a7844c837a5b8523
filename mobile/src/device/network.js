import { addNetworkStateListener } from "expo-network";

/**
 * Calls back when the phone joins a network or moves to another. That is a reason to try a sync, never proof
 * that one would work or fail: iOS calls a Wi-Fi login page online.
 * @param {() => void} listener
 * @returns {() => void} stops listening
 */
export function onComingOnline(listener) {
  let last = null;
  const subscription = addNetworkStateListener(({ type, isConnected, isInternetReachable }) => {
    // Android repeats the same state whenever the signal's strength changes.
    const state = `${type} ${isConnected} ${isInternetReachable}`;
    if (isConnected && state !== last) listener();
    last = state;
  });
  return () => subscription.remove();
}
