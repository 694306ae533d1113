import { newEmail } from "./account.js";
import { findLinkUrl } from "./publicLinks.js";
import { uploadPhoto } from "./rental.js";

/** Sends the queued mails, and returns those that went to `email`. */
export const listMailsTo = async (server, email) => {
  await server.parts.worker.runBackgroundJobs();
  return server.parts.mailer.to(email);
};

/** Has `account` mail a link to sign `inspection`, and returns its `email`, `mail` and `url`. */
export const mailInspectionLink = async (server, account, { id }, email = newEmail()) => {
  await account.create(`/inspections/${id}/signing-link`, { email });
  const mail = (await listMailsTo(server, email)).at(-1);
  return { email, mail, url: findLinkUrl(mail) };
};

/** Creates a renter whose landlord has no account, and returns the steps of keeping their records. */
export const createRenter = async (server) => {
  const renter = await server.signIn();
  const home = await renter.create("/properties", {
    name: "The shoebox",
    address: "7 Elm Road, Flat 2",
    rented: true,
  });
  const propertyId = home.id;
  const startRecord = (kind, fields) =>
    renter.create("/inspections/by-renter", { propertyId, kind, ...fields });
  const signRecord = async ({ id }) =>
    renter.update(`/inspections/${id}`, { tenantSig: await uploadPhoto(renter) });
  const addFlatmate = async () => {
    const flatmate = await server.signIn();
    const invitation = { scopeType: "property", scopeId: propertyId, role: "owner" };
    return { ...flatmate, membership: await renter.admit(flatmate, invitation) };
  };
  return {
    renter,
    home,
    startRecord,
    signRecord,
    addFlatmate,
    makeSignedRecord: async (kind, fields) => signRecord(await startRecord(kind, fields)),
    logProblem: (description, fields) =>
      renter.create("/problems", { propertyId, description, ...fields }),
  };
};
