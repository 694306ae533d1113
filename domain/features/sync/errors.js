export default {
  unknown_command: "This server does not know that kind of change.",
};
