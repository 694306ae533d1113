export default {
  signature_blank: "Sign in the white box first.",
};
