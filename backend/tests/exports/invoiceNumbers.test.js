import { newId } from "@tendbook/domain/utils/ids.js";
import { editJsonEntries, exportOf, restoreTo } from "../../../test/support/exports.js";
import { newFirm } from "../../../test/support/firm.js";
import { useServer } from "../../../test/support/server.js";

const server = useServer();

/** A firm that issues INV-0001, is exported, and issues INV-0002. */
const invoiceAroundExport = async () => {
  const firm = await newFirm(server);
  await firm.jobAt("invoiced");
  const exported = await exportOf(firm.admin);
  await firm.jobAt("invoiced");
  return { ...firm, exported };
};

const closeFirm = async (admin) => {
  const [{ id, name }] = await admin.list("/businesses");
  await admin.create(`/businesses/${id}/close`, { name });
  await server.parts.worker.runBackgroundJobs();
};

const restoreAndInvoice = async (admin, bytes) => {
  const [id] = (await restoreTo(admin, bytes).expect(200)).body.businessIds;
  const { jobAt } = await newFirm(server, { admin, business: { id } });
  return (await jobAt("invoiced")).invoiceNumber;
};

describe("a restored firm's next invoice number", () => {
  test("follows those that the firm issued after its export", async () => {
    const { exported } = await invoiceAroundExport();
    expect(await restoreAndInvoice(await server.signIn(), exported.bytes)).toBe("INV-0003");
  });

  test("follows those of the closed firm, and of a closed copy of it", async () => {
    const { admin, exported } = await invoiceAroundExport();
    await closeFirm(admin);
    expect(await restoreAndInvoice(admin, exported.bytes)).toBe("INV-0003");
    await closeFirm(admin);
    expect(await restoreAndInvoice(admin, exported.bytes)).toBe("INV-0004");
  });

  test("skips 1,000 numbers if the firm is from another server", async () => {
    const { business, exported } = await invoiceAroundExport();
    const foreignId = newId();
    const bytes = await editJsonEntries(exported, (text) =>
      text.replaceAll(business.id, foreignId),
    );
    expect(await restoreAndInvoice(await server.signIn(), bytes)).toBe("INV-1002");
  });
});
