export default { logins: [], seed: async () => {} };
