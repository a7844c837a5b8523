import { Router } from "express";

const ANDROID_RELATIONS = ["common.handle_all_urls", "common.get_login_creds"];

/**
 * The files by which iOS and Android let the program's app use this server's passkeys.
 * @param {import("../context.js").Context} context
 * @returns {Router}
 */
export function appLinkRoutes({ settings: { iosAppIds, androidPackage, androidCertificates } }) {
  const androidApp = {
    relation: ANDROID_RELATIONS.map((name) => `delegate_permission/${name}`),
    target: {
      namespace: "android_app",
      package_name: androidPackage,
      sha256_cert_fingerprints: androidCertificates,
    },
  };
  return Router()
    .get("/.well-known/apple-app-site-association", (_request, response) => {
      response.json({ webcredentials: { apps: iosAppIds } });
    })
    .get("/.well-known/assetlinks.json", (_request, response) => {
      response.json(androidPackage ? [androidApp] : []);
    });
}
