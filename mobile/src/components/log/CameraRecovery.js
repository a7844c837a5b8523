import { router } from "expo-router";
import { useEffect } from "react";
import { editRoute } from "@/components/record";
import { ErrorBanner } from "@/components/ui";
import { useRecoveredPhotos } from "@/hooks/usePhotoPicker";

/** Reopens the form that asked for a photo, if the app was ended while the camera was open. */
export function CameraRecovery() {
  const { data: id, error } = useRecoveredPhotos();
  useEffect(() => {
    if (id) router.navigate(editRoute({ recordType: "entry", id }));
  }, [id]);
  return <ErrorBanner error={error} />;
}
