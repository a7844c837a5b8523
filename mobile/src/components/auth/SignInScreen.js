import { Image } from "expo-image";
import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { PrivacyLink } from "@/components/app/PrivacyLink";
import { Banner, Card, QueryState, Screen, Text } from "@/components/ui";
import { useReference } from "@/hooks/useOverview";
import { useAccess, useSignIn } from "@/hooks/useSession";
import { colors, radius, space } from "@/theme";
import icon from "../../../assets/icon.png";
import { AddressStep } from "./AddressStep";
import { CodeStep } from "./CodeStep";

// Room between the field and the keyboard for the button under the field.
const BUTTON_IN_VIEW = { bottomOffset: 110 };

function SignInCard({ firstEmail = "" }) {
  const signIn = useSignIn();
  const [address, setAddress] = useState({ email: firstEmail, codeSent: false });

  function changeAddress() {
    signIn.clearError();
    setAddress({ ...address, codeSent: false });
  }

  return (
    <Card style={styles.card}>
      {firstEmail !== "" && signIn.error?.code === "unknown_account" && (
        <Banner
          icon="time-outline"
          title="Your work waits on this phone"
          message="If your program's server was restored from a backup, it may have lost your login. Ask your coordinator to add you again with the same address, then sign in."
        />
      )}
      {address.codeSent ? (
        <CodeStep
          signIn={signIn}
          email={address.email}
          firstDigits={address.digits}
          onChangeAddress={changeAddress}
        />
      ) : (
        <AddressStep
          signIn={signIn}
          firstEmail={address.email}
          onCodeSent={(sent) => setAddress({ ...sent, codeSent: true })}
        />
      )}
    </Card>
  );
}

function FirstSignIn() {
  return (
    <Screen scrollProps={BUTTON_IN_VIEW}>
      <View style={styles.brand}>
        <Image source={icon} accessibilityLabel="" style={styles.icon} />
        <Text variant="title" role="heading" aria-level={1} style={[styles.name, styles.centred]}>
          Practicum Logbook
        </Text>
        <Text color={colors.muted} style={styles.centred}>
          Sign in once. After that, it works with no signal.
        </Text>
      </View>
      <SignInCard />
      <Text variant="caption" style={[styles.centred, styles.foot]}>
        Your program creates your login. If you have none, ask your coordinator.
      </Text>
      <PrivacyLink />
    </Screen>
  );
}

function SignInAgain() {
  return (
    <Screen title="Sign in again" leave="close" scrollProps={BUTTON_IN_VIEW}>
      <Banner
        icon="shield-checkmark-outline"
        title="Your logbook is safe on this phone"
        message="Your session has ended, so syncing has stopped. You can close this and keep logging."
      />
      <QueryState query={useReference()}>
        {({ profile }) => (
          <>
            <SignInCard firstEmail={profile.email} />
            <Text variant="caption" style={[styles.centred, styles.foot]}>
              Not {profile.name}? Enter your own address. Their work stays here for them, out of your sight.
            </Text>
          </>
        )}
      </QueryState>
    </Screen>
  );
}

/** Signs in by a mailed code or a passkey: for the first time, or over a logbook whose session has run out. */
export function SignInScreen() {
  // Read once, so that the screen doesn't change as it slides away.
  const [again] = useState(useAccess().signedIn);
  return again ? <SignInAgain /> : <FirstSignIn />;
}

const styles = StyleSheet.create({
  brand: { alignItems: "center", gap: space.sm, paddingTop: 2 * space.xl, padding: space.lg },
  icon: { width: 72, height: 72, marginBottom: space.sm, borderRadius: radius.card },
  name: { fontSize: 26, lineHeight: 32 },
  centred: { textAlign: "center" },
  card: { gap: space.md, padding: space.lg },
  foot: { paddingHorizontal: space.lg },
});
