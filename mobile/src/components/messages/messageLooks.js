const MESSAGE_KINDS = {
  broadcast: { name: "Announcement", icon: "megaphone-outline" },
  feedback: { name: "Feedback", icon: "chatbubble-ellipses-outline" },
};

/**
 * The name and icon of a kind of message. One that a later server brought looks like any message.
 * @param {string} [kind]
 * @returns {{ name: string, icon: string }}
 */
export const looksOf = (kind) => MESSAGE_KINDS[kind] ?? { name: "Message", icon: "mail-outline" };

/**
 * What a message is and who sent it, if that is known. The title of feedback names its sender already.
 * @param {{ kind: string, authorName: string | null }} message
 * @returns {string}
 */
export function originOf({ kind, authorName }) {
  const { name } = looksOf(kind);
  return kind === "broadcast" && authorName ? `${name} from ${authorName}` : name;
}
