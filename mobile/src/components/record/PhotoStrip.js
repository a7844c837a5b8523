import { Image } from "expo-image";
import { StatusBar } from "expo-status-bar";
import { useState } from "react";
import { ActivityIndicator, ScrollView, StyleSheet, useWindowDimensions, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { Button, Cover, Icon, IconButton, Text, Touchable } from "@/components/ui";
import { usePhotoUri } from "@/hooks/useRecord";
import { colors, radius, space } from "@/theme";

// The file is already on this phone, and signing out must leave no second copy in a cache.
const Photo = ({ uri, ...rest }) => <Image source={{ uri }} cachePolicy="none" {...rest} />;

function FullScreenPhoto({ uri, name, onClose }) {
  const { top } = useSafeAreaInsets();
  const { width, height } = useWindowDimensions();
  return (
    <Cover label={name} onClose={onClose}>
      <StatusBar style="light" />
      <ScrollView maximumZoomScale={4} style={styles.stage}>
        <Photo
          uri={uri}
          accessibilityLabel={name}
          contentFit="contain"
          allowDownscaling={false}
          style={{ width, height }}
        />
      </ScrollView>
      <IconButton
        icon="close"
        label="Close"
        onPress={onClose}
        style={[styles.close, { top: top + space.md }]}
      />
    </Cover>
  );
}

function Thumbnail({ id, name }) {
  const { data: uri, error, isFetching, refetch } = usePhotoUri(id);
  const [open, setOpen] = useState(false);
  if (uri) {
    return (
      <>
        <Touchable aria-label={`View ${name}`} onPress={() => setOpen(true)} style={styles.tile}>
          <Photo uri={uri} accessibilityLabel="" contentFit="contain" style={StyleSheet.absoluteFill} />
        </Touchable>
        {open && <FullScreenPhoto uri={uri} name={name} onClose={() => setOpen(false)} />}
      </>
    );
  }
  if (error && !isFetching) {
    return (
      <Touchable
        aria-label={`Fetch ${name}, which is not on this phone yet`}
        onPress={() => refetch()}
        style={styles.tile}
      >
        <Icon name="cloud-download-outline" color={colors.label} />
        <Text variant="badge" style={styles.missing}>
          Not here yet. Tap to fetch.
        </Text>
      </Touchable>
    );
  }
  return (
    <View style={styles.tile}>
      <ActivityIndicator color={colors.primary} aria-label={`Loading ${name}`} />
    </View>
  );
}

/** An entry's photos, each of which opens full screen. With `onRemove(id)`, each can be removed. */
export function PhotoStrip({ photoIds, onRemove }) {
  if (photoIds.length === 0) return null;
  return (
    <View style={styles.strip}>
      {photoIds.map((id, index) => (
        <View key={id} style={styles.slot}>
          <Thumbnail id={id} name={`photo ${index + 1}`} />
          {onRemove && (
            <Button
              variant="link"
              title="Remove"
              aria-label={`Remove photo ${index + 1}`}
              onPress={() => onRemove(id)}
            />
          )}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { flexDirection: "row", gap: space.sm },
  slot: { flex: 1, maxWidth: "32%" },
  tile: {
    aspectRatio: 1,
    alignItems: "center",
    justifyContent: "center",
    overflow: "hidden",
    borderRadius: radius.input,
    backgroundColor: colors.fill,
  },
  missing: { paddingHorizontal: space.xs, textAlign: "center" },
  stage: { flex: 1, backgroundColor: colors.text },
  close: { position: "absolute", left: space.lg },
});
