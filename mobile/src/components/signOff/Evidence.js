import { earlierVerdicts, factsOf, isOverruled } from "@practicum-logbook/domain";
import { PhotoStrip } from "@/components/record";
import { Banner, Text } from "@/components/ui";

const changesInWords = (changes) =>
  changes.length > 0 ? `Changed since: ${changes.join(", ")}.` : "Nothing has changed since.";

function EarlierVerdicts({ record }) {
  const earlier = earlierVerdicts(record).filter(({ comment }) => comment);
  const rejection = earlier.findLast(({ decision }) => decision === "reject");
  return earlier.map((verdict) => (
    <Banner
      key={verdict.id}
      tone={verdict.decision === "reject" ? "danger" : "neutral"}
      icon="chatbubble-ellipses-outline"
      title={verdict.title}
      message={verdict.comment}
    >
      {verdict === rejection && record.changes && (
        <Text variant="label">{changesInWords(record.changes)}</Text>
      )}
    </Banner>
  ));
}

/** What a signer reads under a record's line: its text and photos, whole, and what was said of it before. */
export function Evidence({ record }) {
  return (
    <>
      {factsOf(record).map(({ name, shape, words, value }) => {
        if (shape === "photos") return <PhotoStrip key={name} photoIds={value} />;
        return shape === "prose" && words.trim() ? <Text key={name}>{words.trim()}</Text> : null;
      })}
      <EarlierVerdicts record={record} />
      {isOverruled(record) && (
        <Banner
          tone="neutral"
          message="Faculty overruled this, so only an instructor or coordinator can approve it."
        />
      )}
      {record.verifiedCopyId ? (
        <Banner tone="neutral" message="Another copy of this is verified, so it can't be approved." />
      ) : null}
    </>
  );
}
