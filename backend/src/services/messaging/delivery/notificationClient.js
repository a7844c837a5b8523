import { Expo } from "expo-server-sdk";
import { Agent } from "undici";

const TIMEOUT = 20_000;

/**
 * Expo's SDK, with the timeouts that it lacks and its address as a setting.
 * @param {{ url: string, accessToken?: string, timeout?: number }} settings
 * @returns {{ expo: Expo, close: () => Promise<void> }}
 */
export function createPushClient({ url, accessToken, timeout = TIMEOUT }) {
  const { origin } = new URL(url);
  const agent = new Agent({ connectTimeout: timeout, headersTimeout: timeout, bodyTimeout: timeout });
  // The SDK fixes its address when it is imported, but takes a dispatcher for each client.
  const httpAgent = agent.compose(
    (dispatch) => (request, handler) => dispatch({ ...request, origin }, handler),
  );
  return { expo: new Expo({ httpAgent, accessToken }), close: () => agent.destroy() };
}
