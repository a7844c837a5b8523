export const MESSAGE_KINDS = {
  broadcast: { name: "Announcement", icon: "megaphone-outline" },
  feedback: { name: "Feedback", icon: "chatbubble-ellipses-outline" },
};

/**
 * What a message is and who sent it, if that is known. The title of feedback names its sender already.
 * @param {{ kind: string, authorName: string | null }} message
 * @returns {string}
 */
export function originOf({ kind, authorName }) {
  const { name } = MESSAGE_KINDS[kind];
  return kind === "broadcast" && authorName ? `${name} from ${authorName}` : name;
}
