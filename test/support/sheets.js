/** An account's spreadsheet routes. `fixed` fields go with every call. */
export const sheetsOf = (account, fixed) => {
  const send = (path) => (content, fields) =>
    account.sendFile(path, Buffer.from(content), "sheet").field({ ...fixed, ...fields });
  return { preview: send("/imports/preview"), save: send("/imports") };
};
