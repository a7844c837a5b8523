import { Interruption } from "./Interruption";

/** Takes the place of a screen that threw. */
export function CrashScreen({ error, retry }) {
  return (
    <Interruption
      icon="alert-circle-outline"
      tone="danger"
      title="Something went wrong"
      message={`Your saved work is safe on this phone. If this keeps happening, show your program this: ${error.message}`}
      onRetry={retry}
    />
  );
}
