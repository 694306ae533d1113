/**
 * Claims the links of the server that the build is for, as universal links and Android App Links.
 * The server confirms the claim in `/.well-known/`.
 */
module.exports = (config) => {
  const url = URL.parse(process.env.EXPO_PUBLIC_API_URL ?? "");
  if (url?.protocol !== "https:") return config;

  const paths = [{ path: "/app" }, { pathPrefix: "/app/" }, { pathPrefix: "/public/share/" }];
  const intentFilter = {
    action: "VIEW",
    autoVerify: true,
    category: ["BROWSABLE", "DEFAULT"],
    data: paths.map((path) => ({ scheme: "https", host: url.hostname, ...path })),
  };
  return {
    ...config,
    ios: { ...config.ios, associatedDomains: [`applinks:${url.hostname}`] },
    android: { ...config.android, intentFilters: [intentFilter] },
  };
};
