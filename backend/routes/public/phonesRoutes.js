import express from "express";
import {
  showAndroidAssetLinks,
  showAppleAssociation,
  showPrivacyPage,
  showServerIdentity,
} from "../../controllers/phonesController.js";

const router = express.Router();

router.get("/.well-known/tendbook", showServerIdentity);
router.get("/.well-known/apple-app-site-association", showAppleAssociation);
router.get("/.well-known/assetlinks.json", showAndroidAssetLinks);
router.get("/privacy", showPrivacyPage);

export default router;
