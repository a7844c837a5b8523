export const MESSAGE_KINDS = {
  broadcast: { name: "Announcement", icon: "megaphone-outline" },
  feedback: { name: "Feedback", icon: "chatbubble-ellipses-outline" },
};
