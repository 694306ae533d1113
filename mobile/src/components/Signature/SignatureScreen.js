import { useNavigation } from "@react-navigation/native";
import { invalid } from "@tendbook/domain/errors/refusal.js";
import { text } from "@tendbook/domain/schema/fieldRules.js";
import { parse } from "@tendbook/domain/schema/parse.js";
import { useEffect, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet, useWindowDimensions, View } from "react-native";
import { z } from "zod";
import { useLook } from "../../context/LookContext";
import { INK } from "../../device/signatureInk";
import SignaturePad from "../../device/SignaturePad";
import { GUTTER, RADIUS } from "../../styles/theme";
import { Button, Inline } from "../Common";
import { Field, Form, FormError, TextField, useRecordForm } from "../Fields";
import { Frame } from "../Page";
import { useLeaveGuard } from "../Page/useLeaveGuard";
import { toSignatureFile } from "./signatureFile";

// The pad is sized by the window, not by what is left of it: the keyboard must not crop the ink.
const PAD_SHARE = 0.3;
const BARS_HEIGHT = 230;

const signer = z.object({ signerName: text(80) });

/**
 * Takes a signature under `children`, which show what is being signed. `onSigned({ file,
 * signerName })` saves it and leaves the screen; if it throws, the ink stays and the reason shows.
 */
export default function SignatureScreen({ title, signerName, onSigned, children }) {
  const { t } = useTranslation();
  const { colors } = useLook();
  const navigation = useNavigation();
  const { width, height } = useWindowDimensions();
  const form = useRecordForm({ signerName: "" }, { signerName });
  const pad = useRef(null);
  const [hasInk, setHasInk] = useState(false);
  const isSaving = useRef(false);
  useLeaveGuard(hasInk, isSaving);
  const sideBySide = width > height;
  const padHeight = sideBySide ? height - BARS_HEIGHT : height * PAD_SHARE;

  // On iOS a stroke to the right would otherwise swipe the screen away.
  useEffect(() => navigation.setOptions({ gestureEnabled: false }), [navigation]);

  const sign = () =>
    form.attempt(async (typed) => {
      const named = parse(signer, typed);
      const file = toSignatureFile(await pad.current.read());
      if (!file) throw invalid("signature_blank");
      isSaving.current = true;
      await onSigned({ file, ...named }).finally(() => {
        isSaving.current = false;
      });
    });
  const clear = () => {
    pad.current.clear();
    setHasInk(false);
  };

  const footer = (
    <>
      <FormError />
      <Inline>
        <Button kind="tonal" size="gloved" label={t("common.clear")} onPress={clear} />
        <Button grow size="gloved" icon="check" label={t("signaturePad.confirm")} onPress={sign} />
      </Inline>
    </>
  );

  return (
    <Form form={form}>
      <Frame title={title} footer={footer}>
        <View style={[styles.fill, sideBySide && styles.row]}>
          <View style={styles.terms}>
            <ScrollView tabIndex={0} style={styles.fill} contentContainerStyle={styles.part}>
              {children}
            </ScrollView>
            <View style={[styles.part, styles.signer, { borderColor: colors.edge }]}>
              <TextField name="signerName" label={t("signaturePad.name")} autoCapitalize="words" />
            </View>
          </View>
          <View style={[styles.part, sideBySide ? styles.beside : styles.below]}>
            <Field label={t("signaturePad.here")}>
              <View
                role="img"
                aria-label={t("signaturePad.pad")}
                style={[styles.pad, { height: padHeight, borderColor: colors.inputEdge }]}
              >
                <SignaturePad ref={pad} onBegin={() => setHasInk(true)} />
              </View>
            </Field>
          </View>
        </View>
      </Frame>
    </Form>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  row: { flexDirection: "row" },
  part: { gap: 10, paddingHorizontal: GUTTER, paddingVertical: 10 },
  terms: { flex: 1, minHeight: 104 },
  signer: { borderTopWidth: 1 },
  below: { paddingTop: 0 },
  beside: { flex: 1.3 },
  pad: {
    overflow: "hidden",
    borderWidth: 1,
    borderRadius: RADIUS.control,
    backgroundColor: INK.backgroundColor,
  },
});
