import { Linking } from "react-native";
import { Button } from "@/components/ui";
import { settings } from "@/device/settings";

/** Opens the privacy policy in the phone's browser. */
export function PrivacyLink() {
  const url = settings.privacyUrl ?? `${settings.serverUrl}/site/privacy`;
  return <Button variant="link" title="Privacy policy" onPress={() => Linking.openURL(url)} />;
}
