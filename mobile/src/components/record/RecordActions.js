import { countOf } from "@practicum-logbook/domain";
import { router } from "expo-router";
import { useState } from "react";
import { Banner, Button, ButtonRow, ConfirmDialog, ErrorBanner, grow } from "@/components/ui";
import { useDeleteRecord, useReturnToDraft, useSubmitRecord, useTakeBack } from "@/hooks/useRecord";
import { askRoute } from "./ByMail";
import { ConfirmAndLeave } from "./ConfirmAndLeave";
import { editRoute, signOffRoute } from "./routes";

const DELETE_WARNING = "It is removed from this phone and from your program's server. This can't be undone.";
const REJECTION_STAYS = "Its rejection stays in your record, where your program can read what was rejected.";

const idsOf = (records) => records.map(({ id }) => id);
const countEntries = (count) => countOf(count, "entry", "entries");

// Of a patient, a step takes only the entries whose status allows it.
function withTheRest(message, some, all) {
  const rest = all.length - some.length;
  if (rest === 0) return message;
  return `${message} ${countOf(rest, "other entry", "other entries")} of this patient will not change.`;
}

// A record that waits for an answer by e-mail is still submitted, so it can be taken back.
function lostByTakingBack(records) {
  const losses = records
    .flatMap(({ awaiting }) => awaiting ?? [])
    .map(({ name, signed }) =>
      signed
        ? `The signature by ${name} won't count, so you will need another.`
        : `The request to ${name} ends.`,
    );
  return [...new Set(losses)];
}

function TakeBackButton({ records, all }) {
  const outcome =
    records.length > 1
      ? "They become drafts that you can change or delete. If a preceptor decides on them"
      : "It becomes a draft that you can change or delete. If a preceptor decides on it";
  const message = [
    ...lostByTakingBack(records),
    `${outcome} before this phone syncs, their decision stands.`,
  ].join(" ");
  const takeBack = useTakeBack();
  const [asking, setAsking] = useState(false);

  function close() {
    setAsking(false);
    takeBack.clearError();
  }

  return (
    <>
      <Button variant="secondary" title="Take back" onPress={() => setAsking(true)} style={grow} />
      {asking && (
        <ConfirmDialog
          title={all.length > 1 ? `Take back ${countEntries(records.length)}?` : "Take this back?"}
          message={withTheRest(message, records, all)}
          confirmTitle="Take back"
          busy={takeBack.pending}
          error={takeBack.error}
          onConfirm={async () => (await takeBack.run(...idsOf(records))).ok && close()}
          onCancel={close}
        />
      )}
    </>
  );
}

function deleteQuestion(records, all) {
  if (all.length === 1) return "Delete this draft?";
  if (records.length < all.length) return `Delete ${countOf(records.length, "draft")}?`;
  return `Delete this patient and ${countOf(all.length - 1, "skill")}?`;
}

function DeleteButton({ records, all }) {
  const wasRejected = records
    .flatMap(({ signOffs }) => signOffs)
    .some(({ decision }) => decision === "reject");
  const remove = useDeleteRecord();
  const [asking, setAsking] = useState(false);

  return (
    <>
      <Button variant="dangerOutline" title="Delete" onPress={() => setAsking(true)} style={grow} />
      {asking && (
        <ConfirmAndLeave
          title={deleteQuestion(records, all)}
          message={withTheRest(
            wasRejected ? `${DELETE_WARNING} ${REJECTION_STAYS}` : DELETE_WARNING,
            records,
            all,
          )}
          confirmTitle="Delete"
          action={{ ...remove, run: () => remove.run(...idsOf(records)) }}
          onClose={() => setAsking(false)}
        />
      )}
    </>
  );
}

function SubmitFailure({ error }) {
  const problems = Object.values(error?.fields ?? {});
  if (problems.length === 0) return <ErrorBanner error={error} />;
  return (
    <Banner tone="danger" role="alert" title="This can't be submitted yet" message={problems.join(" ")} />
  );
}

/** Tells whether a record's status leaves the student a step to take. */
export const hasActions = ({ can }) => can.edit || can.takeBack;

// An entry that has a corrected copy stays as a record.
const standsRejected = ({ can, status, correctedCopyId }) =>
  can.edit && status === "rejected" && !correctedCopyId;

/** Just the buttons that the status of a `record` allows. Given a patient's `records` too, they act on those as one. */
export function RecordActions({ record, records = [record] }) {
  const submit = useSubmitRecord();
  const redraft = useReturnToDraft();
  const allowed = (step) => records.filter(({ can }) => can[step]);
  const [deletable, retractable, editable, signable] = ["delete", "takeBack", "edit", "sign"].map(allowed);
  // A rejected record is edited first, so that its feedback gets an answer.
  const drafts = allowed("submit").filter(({ status }) => status === "draft");
  const unasked = signable.filter(({ awaiting }) => !awaiting);
  const isEditNext = drafts.length + signable.length === 0 && editable.some((each) => !each.correctedCopyId);
  return (
    <>
      <SubmitFailure error={submit.error} />
      <ErrorBanner error={redraft.error} />
      <ButtonRow>
        {records.every(standsRejected) && (
          <Button
            variant="secondary"
            title="Return to draft"
            busy={redraft.pending}
            onPress={() => redraft.run(...idsOf(records))}
            style={grow}
          />
        )}
        {deletable.length > 0 && <DeleteButton records={deletable} all={records} />}
        {retractable.length > 0 && <TakeBackButton records={retractable} all={records} />}
        {editable.length > 0 && (
          <Button
            variant={isEditNext ? "primary" : "secondary"}
            title="Edit"
            onPress={() => {
              submit.clearError();
              router.navigate(editRoute(record));
            }}
            style={grow}
          />
        )}
        {drafts.length > 0 && (
          <Button
            title="Submit for sign-off"
            busy={submit.pending}
            onPress={() => submit.run(...idsOf(drafts))}
            style={grow}
          />
        )}
        {unasked.length > 0 && (
          <Button
            variant="secondary"
            title="Ask by e-mail"
            onPress={() => router.navigate(askRoute(idsOf(unasked)))}
            style={grow}
          />
        )}
        {signable.length > 0 && (
          <Button
            variant={drafts.length > 0 || unasked.length === 0 ? "secondary" : "primary"}
            icon="create-outline"
            title="Sign off now"
            onPress={() => router.navigate(signOffRoute(idsOf(signable)))}
            style={grow}
          />
        )}
      </ButtonRow>
    </>
  );
}
