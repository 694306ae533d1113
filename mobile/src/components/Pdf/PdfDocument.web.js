import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useLook } from "../../context/LookContext";
import EmptyState from "../Common/EmptyState";
import Loading from "../Common/Loading";
import ZoomView from "../Common/ZoomView";
import PdfPage from "./PdfPage.web";

const PAGE_GAP = 8;

/** Resolves to `{ pages }` or `{ error }`. Aborting `signal` releases the document. */
const loadPages = async (url, signal) => {
  try {
    // PDF.js is large, so it is loaded on first use. Its legacy build supports older phones.
    const { getDocument } = await import("pdfjs-dist/legacy/build/pdf.mjs");
    await import("pdfjs-dist/legacy/build/pdf.worker.mjs");
    signal.throwIfAborted();
    const loadingTask = getDocument({ url, isEvalSupported: false });
    signal.addEventListener("abort", () => loadingTask.destroy());
    const pdf = await loadingTask.promise;
    const pageNumbers = Array.from({ length: pdf.numPages }, (_, index) => index + 1);
    return { pages: await Promise.all(pageNumbers.map((number) => pdf.getPage(number))) };
  } catch (error) {
    return { error };
  }
};

const usePdfPages = (uri) => {
  const [result, setResult] = useState({});
  useEffect(() => {
    const controller = new AbortController();
    const { signal } = controller;
    loadPages(uri, signal).then((loaded) => signal.aborted || setResult(loaded));
    return () => controller.abort();
  }, [uri]);
  return result;
};

/** Every page of the PDF at `uri`, rendered by PDF.js. */
export default function PdfDocument({ uri }) {
  const { t } = useTranslation();
  const { colors } = useLook();
  const { pages, error } = usePdfPages(uri);
  if (error)
    return (
      <EmptyState
        icon="file-alert-outline"
        tone="warning"
        title={t("viewer.unreadable")}
        message={t("viewer.unreadableHelp")}
      />
    );
  if (!pages) return <Loading />;
  return (
    <ZoomView>
      {({ width }) => (
        <View style={[styles.pages, { backgroundColor: colors.edge }]}>
          {pages.map((page) => (
            <PdfPage key={page.pageNumber} page={page} width={width - 2 * PAGE_GAP} />
          ))}
        </View>
      )}
    </ZoomView>
  );
}

const styles = StyleSheet.create({ pages: { gap: PAGE_GAP, padding: PAGE_GAP } });
