import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useLook } from "../../context/LookContext";
import { EmptyState, Loading } from "../Common";
import ZoomControls, { MAX_ZOOM } from "../Common/ZoomControls";
import PageText from "./PageText";
import PasswordPrompt from "./PasswordPrompt";
import PdfView from "./PdfView";
import ReaderToolbar from "./ReaderToolbar";
import { useFind } from "./useFind";

const MAX_READER_WIDTH = 1000;

function ZoomablePdf({ isLoaded, ...props }) {
  const { t } = useTranslation();
  const { colors } = useLook();
  const [zoom, setZoom] = useState(1);
  return (
    <View style={[styles.fill, { backgroundColor: colors.edge }]}>
      <View style={styles.pages}>
        <PdfView
          {...props}
          pageLabel={t("viewer.page", { number: "#" })}
          zoom={zoom}
          maxZoom={MAX_ZOOM}
          onZoom={setZoom}
        />
      </View>
      {isLoaded ? (
        <ZoomControls zoom={zoom} onChange={setZoom} />
      ) : (
        <View style={StyleSheet.absoluteFill}>
          <Loading />
        </View>
      )}
    </View>
  );
}

/**
 * Shows the PDF at `uri` from `initialPage`, with find and page jump. Without a `uri` it shows the
 * file's extracted `text`, under `notice`.
 */
export default function PdfReader({ uri, mediaKey, text, notice, initialPage, initialFindText }) {
  const { t } = useTranslation();
  const [pdf, setPdf] = useState({});
  const [page, setPage] = useState(initialPage);
  const [jumpCount, setJumpCount] = useState(0);
  const usesEmbeddedText =
    Boolean(uri) && text !== undefined && (!text || Boolean(text.textProblem));
  const find = useFind({ mediaKey, initialText: initialFindText, usesEmbeddedText });
  const pageCount = uri ? pdf.pageCount : text.pages.length;

  const jumpTo = (number) => {
    setPage(number);
    setJumpCount(jumpCount + 1);
  };
  // Typing moves to the nearest page that has the words.
  const [foundText, setFoundText] = useState(find.query.text);
  if (foundText !== find.query.text && !find.isSearching) {
    setFoundText(find.query.text);
    if (find.pages.length) jumpTo(find.pages.find((number) => number >= page) ?? find.pages[0]);
  }

  if (pdf.errorName === "PasswordException")
    return (
      <PasswordPrompt
        isWrong={Boolean(pdf.password)}
        onSubmit={(password) => setPdf({ password })}
      />
    );
  if (pdf.errorName)
    return (
      <EmptyState
        icon="file-alert-outline"
        tone="warning"
        title={t("viewer.unreadable")}
        message={t("viewer.unreadableHelp")}
      />
    );
  return (
    <>
      <ReaderToolbar find={find} page={page} pageCount={pageCount} onJump={jumpTo} />
      {uri ? (
        <ZoomablePdf
          uri={uri}
          password={pdf.password}
          isLoaded={pdf.pageCount !== undefined}
          onLoad={(result) => setPdf((previous) => ({ ...previous, ...result }))}
          targetPage={page}
          jumpCount={jumpCount}
          onPageChange={setPage}
          findText={find.query.text}
          searchesText={usesEmbeddedText}
          onFind={find.onFind}
        />
      ) : (
        <PageText
          pages={text.pages}
          page={page}
          query={find.query}
          notice={notice}
          onJump={jumpTo}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  pages: { flex: 1, alignSelf: "center", width: "100%", maxWidth: MAX_READER_WIDTH },
});
