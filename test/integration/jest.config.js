import baseConfig from "../../jest.config.js";

export default { ...baseConfig, roots: ["."], testPathIgnorePatterns: [] };
