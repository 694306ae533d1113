import { once } from "node:events";
import { mkdtemp, readFile, rm, writeFile } from "node:fs/promises";
import { createServer } from "node:http";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { setTimeout } from "node:timers/promises";
import { pathToFileURL } from "node:url";
import { readPdf } from "../../../test/pdfText.js";
import { createPrinter } from "../../adapters/chromiumPrinter.js";
import { findChromium } from "../../adapters/findChromium.js";

let tempDirectory;
let printer;

/** Starts the real browser, and writes down the process id of each start. */
const installBrowser = () =>
  writeFile(
    join(tempDirectory, "browser"),
    `#!/bin/sh\necho $$ >> "${tempDirectory}/starts"\nexec "${findChromium(process.env.CHROMIUM_PATH)}" "$@"`,
    { mode: 0o755 },
  );

const startedIds = async () =>
  (await readFile(join(tempDirectory, "starts"), "utf8")).trim().split("\n").map(Number);

const print = (body) =>
  printer.print(
    `<!doctype html><html><body style='font-family: "Noto Sans", "Noto Sans Arabic"'>${body}</body></html>`,
  );

const printedText = async (body) => (await readPdf(await print(body))).text;

const startPrinter = async () => {
  tempDirectory = await mkdtemp(join(tmpdir(), "tendbook-printer-"));
  await installBrowser();
  printer = createPrinter({ chromiumPath: join(tempDirectory, "browser") });
};

const stopPrinter = async () => {
  await printer.close();
  await rm(tempDirectory, { recursive: true });
};

describe("a printed page", () => {
  beforeAll(startPrinter);
  afterAll(stopPrinter);

  test("sets every supported script in the fonts that are supplied", async () => {
    const names = "Dvořák Гарантия Қызмет Εγγύηση Nguyễn";
    const pdf = await print(`<p>${names}</p><p>ضمان</p><h1>${names}</h1><h1>ضمان</h1>`);

    expect((await readPdf(pdf)).text).toContain(names);
    expect(new Set(pdf.toString("latin1").match(/(?<=\/FontName \/\w+\+)\S+/g))).toEqual(
      new Set([
        "NotoSans-Regular",
        "NotoSans-Bold",
        "NotoSansArabic-Regular",
        "NotoSansArabic-Bold",
      ]),
    );
  });

  test("takes its size and breaks from the CSS", async () => {
    const pdf = await print(
      `<style>@page { size: 4in 6in }</style><p>One</p><p style="break-before: page">Two</p>`,
    );
    expect(await readPdf(pdf)).toEqual({ pages: 2, text: "One Two" });
    expect(pdf.includes("/MediaBox [0 0 288 432]")).toBe(true);
  });

  test("keeps its backgrounds", async () => {
    const pdf = await print(`<p style="background: linear-gradient(red, blue)">Total</p>`);
    expect(pdf.includes("/ShadingType")).toBe(true);
  });

  test("has neither the text nor the styles of the previous one", async () => {
    await print(`<style>p { break-after: page }</style><p>First invoice</p>`);
    expect(await readPdf(await print("<p>One</p><p>Two</p>"))).toEqual({
      pages: 1,
      text: "One Two",
    });
  });

  test("runs no script", async () => {
    expect(await printedText(`Invoice<script>document.write("ran")</script>`)).toBe("Invoice");
  });

  test("reaches neither the network nor the server's files", async () => {
    let connections = 0;
    const server = createServer((_request, response) => response.end("Fetched"));
    server.on("connection", () => (connections += 1));
    await once(server.listen(0, "127.0.0.1"), "listening");
    const url = `http://127.0.0.1:${server.address().port}/`;
    const file = pathToFileURL(join(tempDirectory, "note.txt"));
    await writeFile(file, "Private");

    const text = await printedText(
      `Invoice<img src="${url}"><iframe src="${url}"></iframe><iframe src="${file}"></iframe>`,
    ).finally(() => server.close());

    expect(text).toBe("Invoice");
    expect(connections).toBe(0);
  });
});

describe("the printer", () => {
  beforeEach(startPrinter);
  afterEach(stopPrinter);

  test("gives each of a crowd its own PDF from one browser, and refuses the overflow", async () => {
    const titles = Array.from({ length: 18 }, (_, number) => `Invoice ${number}`);
    const admitted = titles.map(printedText);

    await expect(print("One too many")).rejects.toMatchObject({ status: 503, code: "busy" });
    expect(await Promise.all(admitted)).toEqual(titles);
    expect(await startedIds()).toHaveLength(1);
  });

  test("starts another browser when the first has died", async () => {
    await print("Before");
    process.kill((await startedIds())[0], "SIGKILL");

    expect(await printedText("After")).toBe("After");
    expect(await startedIds()).toHaveLength(2);
  });

  test("ends the browser when it is idle, and starts another on demand", async () => {
    printer = createPrinter({ chromiumPath: join(tempDirectory, "browser"), idleMs: 0 });
    await print("Before");
    await setTimeout(1);
    expect(await printedText("After")).toBe("After");
    expect(await startedIds()).toHaveLength(2);
  });

  test("relaunches the browser after a failed launch", async () => {
    await writeFile(join(tempDirectory, "browser"), "#!/bin/sh\nexit 1");
    await expect(print("Before")).rejects.toThrow("browserType.launch");

    await installBrowser();
    expect(await printedText("After")).toBe("After");
  });

  test("starts no browser once it is closed", async () => {
    await printer.close();
    await expect(print("Late")).rejects.toThrow("closed");
    await expect(startedIds()).rejects.toMatchObject({ code: "ENOENT" });
  });
});

describe("finding Chromium", () => {
  beforeAll(startPrinter);
  afterAll(stopPrinter);

  test("the setting comes first", () => {
    expect(findChromium(join(tempDirectory, "browser"))).toBe(join(tempDirectory, "browser"));
  });

  test("a wrong setting is named, not passed over", () => {
    expect(() => findChromium(join(tempDirectory, "missing"))).toThrow(
      /CHROMIUM_PATH is ".*missing"/,
    );
  });
});
