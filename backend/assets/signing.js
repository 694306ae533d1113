// The script of `views/signingPage.js`. It runs in the signer's browser, as it is written here.
import SignaturePad from "./signature_pad.js";
import { cropStrokes, fitStrokes, MIN_SIGNATURE_SPAN } from "./signatureStrokes.js";

/** After these, the signer tries again with the same ink. Any other reply is the next page. */
const isRetryable = ({ status }) => [400, 413, 429].includes(status) || status >= 500;

const resizeCanvas = (canvas, { width, height }) => {
  canvas.width = width * devicePixelRatio;
  canvas.height = height * devicePixelRatio;
  canvas.getContext("2d").scale(devicePixelRatio, devicePixelRatio);
};

const createPad = (canvas, ink) => {
  const pad = new SignaturePad(canvas, ink);
  // Resizing a canvas erases it, and a closed dialog has no size.
  const observer = new ResizeObserver(([{ contentRect }]) => {
    resizeCanvas(canvas, contentRect);
    if (contentRect.height) pad.fromData(fitStrokes(pad.toData(), contentRect));
  });
  observer.observe(canvas);
  return pad;
};

/** Resolves to the ink as a cropped PNG, or to null if there is no more than a stray tap. */
const readPicture = (pad, ink) => {
  const { strokes, width, height } = cropStrokes(pad.toData());
  if (!strokes.length || Math.max(width, height) < MIN_SIGNATURE_SPAN) return null;
  const canvas = document.createElement("canvas");
  resizeCanvas(canvas, { width, height });
  new SignaturePad(canvas, ink).fromData(strokes);
  return new Promise((resolve) => canvas.toBlob(resolve));
};

const postSignature = async (form, picture) => {
  const body = new FormData(form);
  body.append("file", picture, "signature.png");
  const reply = await fetch(location.pathname, { method: "POST", body });
  return { reply, page: new DOMParser().parseFromString(await reply.text(), "text/html") };
};

const showPage = (page) => {
  document.title = page.title;
  document.body.replaceWith(page.body);
  scrollTo(0, 0);
  setUpForm();
};

const setUpForm = () => {
  const form = document.querySelector("#signing");
  if (!form) return;
  const { back, clear, confirm } = form.elements;
  const dialog = form.querySelector("dialog");
  const canvas = form.querySelector("canvas");
  const alert = form.querySelector("[role=alert]");
  const ink = JSON.parse(canvas.dataset.ink);
  const pad = createPad(canvas, ink);

  /** Resolves to the error message to show, if the signer stays on the pad. */
  const sign = async () => {
    const picture = await readPicture(pad, ink);
    if (!picture) return alert.dataset.blank;
    const { reply, page } = await postSignature(form, picture);
    if (!isRetryable(reply)) return showPage(page);
    return page.querySelector("[role=alert]")?.textContent ?? alert.dataset.unsent;
  };

  back.addEventListener("click", () => dialog.close());
  clear.addEventListener("click", () => pad.clear());
  form.addEventListener("submit", async (event) => {
    event.preventDefault();
    if (!dialog.open) return dialog.showModal();
    confirm.disabled = true;
    alert.textContent = (await sign().catch(() => alert.dataset.unsent)) ?? "";
    confirm.disabled = false;
  });
};

setUpForm();
