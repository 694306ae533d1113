import { useNavigation } from "@react-navigation/native";
import { invalid } from "@tendbook/domain/errors/refusal.js";
import { text } from "@tendbook/domain/schema/fieldRules.js";
import { parse } from "@tendbook/domain/schema/parse.js";
import { useEffect, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { z } from "zod";
import { confirmBeforeUnload } from "../../device/page";
import { GUTTER, PAGE_WIDTH } from "../../styles/theme";
import { Button, Card, Inline } from "../Common";
import KeyboardScrollView from "../Common/KeyboardScrollView";
import { Form, FormError, TextField, useRecordForm } from "../Fields";
import { useDraft } from "../Fields/useDraft";
import { Frame } from "../Page";
import { useLeaveGuard } from "../Page/useLeaveGuard";
import PadPage from "./PadPage";
import { toSignatureFile } from "./signatureFile";
import { useSigningScroll } from "./useSigningScroll";

const signer = z.object({ signerName: text(80) });

/**
 * Shows `children`, which are what is being signed, and after them a pad that fills the screen.
 * `onSigned({ file, signerName })` saves and leaves; if it throws, the ink stays and the reason shows.
 */
export default function SignatureScreen({ title, signerName, onSigned, children }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isSigning, viewportHeight, showPad, showDocument, measureDocument, scrollViewProps } =
    useSigningScroll();
  const form = useRecordForm("signature", { signerName: "" }, { signerName });
  const pad = useRef(null);
  const [hasInk, setHasInk] = useState(false);
  const isSaving = useRef(false);
  useDraft(form, { title, opensWithRoute: true });
  useLeaveGuard(hasInk || form.isDirty, isSaving, form.draft.close);

  // The draft has no ink, because the document may have changed by the time it is restored.
  useEffect(() => (hasInk ? confirmBeforeUnload() : undefined), [hasInk]);

  // On iOS a stroke to the right would otherwise swipe the screen away.
  useEffect(() => navigation.setOptions({ gestureEnabled: false }), [navigation]);

  const sign = () =>
    form.attempt(async (typed) => {
      if (!signer.safeParse(typed).success) showDocument();
      const named = parse(signer, typed);
      const file = toSignatureFile(await pad.current.read());
      if (!file) throw invalid("signature_blank");
      isSaving.current = true;
      await onSigned({ file, ...named }).finally(() => {
        isSaving.current = false;
      });
      form.draft.close();
    });
  const clear = () => {
    pad.current.clear();
    setHasInk(false);
  };

  const footer = isSigning ? (
    <>
      <FormError />
      <Inline>
        <Button kind="tonal" size="gloved" label={t("common.clear")} onPress={clear} />
        <Button grow size="gloved" icon="check" label={t("signaturePad.confirm")} onPress={sign} />
      </Inline>
    </>
  ) : (
    <Button
      size="gloved"
      icon="chevron-down"
      label={t("signaturePad.continue")}
      onPress={showPad}
    />
  );

  return (
    <Form form={form}>
      <Frame title={title} footer={footer} footerKey={isSigning}>
        <KeyboardScrollView tabIndex={0} contentContainerStyle={styles.column} {...scrollViewProps}>
          <View style={styles.document} onLayout={measureDocument}>
            {children}
            <Card>
              <TextField name="signerName" label={t("signaturePad.name")} autoCapitalize="words" />
            </Card>
          </View>
          <PadPage
            padRef={pad}
            height={viewportHeight}
            isActive={isSigning}
            onActivate={showPad}
            onBegin={() => setHasInk(true)}
            onReadAgain={showDocument}
          />
        </KeyboardScrollView>
      </Frame>
    </Form>
  );
}

const styles = StyleSheet.create({
  column: { alignSelf: "center", width: "100%", maxWidth: PAGE_WIDTH },
  document: { gap: 16, padding: GUTTER },
});
