export default {
  link_used: "This link has been used already.",
  link_outdated: "The charges changed after this link was sent.",
  link_content_changed: "This changed while it was being read. Read it again.",
  link_lost: "This link was lost when the server was restored from a backup. Send a new one.",
};
