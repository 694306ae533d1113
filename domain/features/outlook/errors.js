export default {
  handbook_too_large: "A handbook holds at most {{limit}} items.",
};
