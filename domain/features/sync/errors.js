export default {
  unknown_command: "This server does not know that kind of change.",
  protocol_too_new:
    "This app is newer than its server. Your changes are kept, and will be sent once the server is updated.",
  receipt_swept:
    "This change comes from an old copy of the app's data, and may have been saved already. Check the record, then retry or discard it.",
};
