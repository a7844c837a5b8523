import { newId } from "@practicum-logbook/domain";

const randomBytes = (count) => crypto.getRandomValues(new Uint8Array(count));

/**
 * Makes a random id.
 * @returns {string}
 */
export const randomId = () => newId({ randomBytes });
