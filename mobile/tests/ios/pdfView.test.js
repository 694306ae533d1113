import { render, screen, waitFor } from "@testing-library/react-native";
import { File, Paths } from "expo-file-system";
import PdfView from "../../src/components/Pdf/PdfView";
import { FeedbackContext } from "../../src/hooks/useFeedback";

const renderPdf = async () => {
  const stored = new File(Paths.cache, "manual.bin");
  stored.write("%PDF");
  render(
    <FeedbackContext value={{}}>
      <PdfView uri={stored.uri} />
    </FeedbackContext>,
  );
  const webView = await waitFor(() => screen.UNSAFE_getByType("WebView"));
  return new File(webView.props.source.uri);
};

test("the WebView loads a PDF from a file named *.pdf", async () => {
  const copy = await renderPdf();
  expect([copy.extension, await copy.text()]).toEqual([".pdf", "%PDF"]);
});

test("that file is deleted on unmount", async () => {
  const copy = await renderPdf();
  screen.unmount();
  await waitFor(() => expect(copy.exists).toBe(false));
});
