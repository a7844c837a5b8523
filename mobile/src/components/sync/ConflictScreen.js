import { CONTENT_FIELDS, countOf, fieldFact, inWords, STATUSES } from "@practicum-logbook/domain";
import { router } from "expo-router";
import { useState } from "react";
import { detailRoute } from "@/components/record";
import {
  Banner,
  Button,
  ButtonRow,
  Card,
  ConfirmDialog,
  EmptyState,
  ErrorBanner,
  QueryState,
  Screen,
  SectionLabel,
  Text,
  goBack,
  grow,
} from "@/components/ui";
import { useConflict, useKeepServerCopy, useLostByResubmitting, useResubmitMine } from "@/hooks/useSync";
import { colors } from "@/theme";
import { CopyCard, CopyFields } from "./CopyCard";

function explain({ theirs, becomesNewDraft }) {
  if (!theirs) return "It was deleted somewhere else. If you resubmit yours, it becomes a new draft.";
  if (!becomesNewDraft) return "It was also changed somewhere else. The differences are marked.";
  const status = inWords(STATUSES, theirs.status).toLowerCase();
  return `The server's copy is already ${status} and can't be replaced. If you resubmit yours, it becomes a new draft beside it.`;
}

function Copies({ conflict }) {
  const { mine, theirs, differences } = conflict;
  const alike = CONTENT_FIELDS[mine.recordType].filter(
    (field) => !differences.includes(field) && fieldFact(mine, field),
  );
  return (
    <>
      <Banner
        tone="warning"
        icon="git-compare-outline"
        title="Choose which copy to keep"
        message={explain(conflict)}
      />
      <CopyCard title="Your copy" icon="phone-portrait-outline" status={mine.status}>
        <CopyFields fields={theirs ? differences : alike} copy={mine} other={theirs} />
      </CopyCard>
      <CopyCard title="Server copy" icon="cloud-outline" status={theirs?.status}>
        {theirs ? (
          <CopyFields fields={differences} copy={theirs} other={mine} />
        ) : (
          <Text color={colors.muted}>Deleted</Text>
        )}
      </CopyCard>
      {theirs && (
        <>
          <SectionLabel>The same in both</SectionLabel>
          <Card>
            <CopyFields fields={alike} copy={mine} />
          </Card>
        </>
      )}
    </>
  );
}

function describeLosses({ signers, photoIds }) {
  return [
    photoIds.length > 0 &&
      `${countOf(photoIds.length, "photo")} from another phone can't be sent from this one, and will be left out.`,
    signers.length > 0 &&
      `The sign-off by ${signers.join(" and ")} can't go with it, so it will have to be signed again.`,
  ]
    .filter(Boolean)
    .join(" ");
}

function Choices({ id, conflict }) {
  const keep = useKeepServerCopy(id);
  const resubmit = useResubmitMine(id);
  const losses = useLostByResubmitting(id);
  const [confirming, setConfirming] = useState(false);
  const [warning, setWarning] = useState("");

  async function keepTheirs() {
    if (!(await keep.run()).ok) return;
    // The screen behind may be that of the record, which has now gone.
    if (conflict.theirs) goBack();
    else router.dismissTo("/student");
  }

  async function resubmitMine() {
    const { ok, value: newId } = await resubmit.run();
    if (!ok) return;
    if (newId === id) goBack();
    else router.replace(detailRoute({ recordType: conflict.mine.recordType, id: newId }));
  }

  async function warnOrResubmit() {
    const { ok, value } = await losses.run();
    if (!ok) return;
    const lost = describeLosses(value);
    if (lost) setWarning(lost);
    else await resubmitMine();
  }

  return (
    <>
      <ErrorBanner error={losses.error ?? resubmit.error} />
      <ButtonRow>
        <Button
          variant="secondary"
          title="Keep server copy"
          onPress={() => setConfirming(true)}
          style={grow}
        />
        <Button
          title="Resubmit mine"
          busy={losses.pending || resubmit.pending}
          onPress={warnOrResubmit}
          style={grow}
        />
      </ButtonRow>
      {warning ? (
        <ConfirmDialog
          destructive
          title="Not all of it can be kept"
          message={warning}
          confirmTitle="Resubmit anyway"
          busy={resubmit.pending}
          error={resubmit.error}
          onConfirm={resubmitMine}
          onCancel={() => setWarning("")}
        />
      ) : null}
      {confirming && (
        <ConfirmDialog
          destructive
          title="Discard your copy?"
          message="Your changes on this phone, and any sign-off made on them, will be gone."
          confirmTitle="Discard mine"
          busy={keep.pending}
          error={keep.error}
          onConfirm={keepTheirs}
          onCancel={() => setConfirming(false)}
        />
      )}
    </>
  );
}

const Settled = () => (
  <EmptyState
    icon="checkmark-circle-outline"
    tone="success"
    title="Settled"
    message="There is only one copy of this now."
  />
);

/** The phone's copy of an entry or shift beside the server's, and the choice between them. */
export function ConflictScreen({ id }) {
  const query = useConflict(id);
  return (
    <Screen
      title="Conflict"
      subtitle={query.data?.mine.title}
      footer={query.data && <Choices id={id} conflict={query.data} />}
    >
      <QueryState query={query} missing={<Settled />}>
        {(conflict) => <Copies conflict={conflict} />}
      </QueryState>
    </Screen>
  );
}
