const PATHS = ["setup", "plan", "walk"].map((step) => `properties/{properties}/${step}`);

export default {
  endpoints: [],
  screens: { "owner@tendbook.test": PATHS },
};
