import { countOf, groupByPatient, patientTitle } from "@practicum-logbook/domain";
import { router, useIsFocused } from "expo-router";
import { Banner, Button, ButtonRow, ErrorBanner, grow } from "@/components/ui";
import { useUnfinishedForms } from "@/hooks/useEntries";
import { useDismissNotices } from "@/hooks/useRecord";
import { ConfirmByMailButton, CorrectAddressButton, PIN_SETBACKS } from "./ByMail";
import { editRoute, signOffRoute } from "./routes";

const NAMED_AT_MOST = 3;
const UNDOES_A_SIGN_OFF = ["pin_failed", "sign_off_dropped"];

function titleOf({ contact, records }) {
  if (!contact) return records[0].title;
  const part = records.length > 1 ? countOf(records.length, "entry", "entries") : records[0].title;
  return `${patientTitle(contact)} (${part})`;
}

function namesOf(notices, contacts) {
  const title = notices[0].kind === "kept_unfinished" ? "Your version of a redacted entry" : "A deleted item";
  const records = notices.map(({ record, recordId }) => record ?? { id: recordId, title });
  const titles = groupByPatient(records, contacts).map(titleOf);
  const rest = titles.length - NAMED_AT_MOST;
  // A title may have commas of its own, as "Shift, 8 h" does.
  return titles.slice(0, NAMED_AT_MOST).join("; ") + (rest > 0 ? ` and ${countOf(rest, "other")}` : "");
}

/**
 * Tells the student one thing that happened to some records, until it is dismissed or they move on.
 * @param {{ notices: object[], contacts?: object[] }} props notices of one kind and code, each with its titled
 *   `record`; and the patients that those belong to
 */
export function NoticeBanner({ notices, contacts }) {
  const dismiss = useDismissNotices();
  const { kind, code, message, recordId } = notices[0];
  const failed = kind === "pin_failed" || kind === "signer_refused";
  const signable = notices.filter(
    ({ record }) => UNDOES_A_SIGN_OFF.includes(kind) && record?.status === "submitted",
  );
  const names = namesOf(notices, contacts);
  const idsOf = (some) => some.map(({ recordId }) => recordId);
  return (
    <Banner
      tone={failed ? "danger" : "warning"}
      title={failed ? `Not signed: ${names}` : names}
      message={message}
    >
      <ButtonRow>
        <Button
          compact
          variant="secondary"
          title="Dismiss"
          onPress={() => dismiss.run(idsOf(notices))}
          style={grow}
        />
        {kind === "signer_refused" && <CorrectAddressButton id={recordId} />}
        {PIN_SETBACKS.includes(code) && signable.length > 0 && <ConfirmByMailButton ids={idsOf(signable)} />}
        {signable.length > 0 && (
          <Button
            compact
            title="Sign again"
            onPress={() => router.navigate(signOffRoute(idsOf(signable)))}
            style={grow}
          />
        )}
      </ButtonRow>
      <ErrorBanner error={dismiss.error} />
    </Banner>
  );
}

/** What a preceptor said in rejecting a record. It shows nothing without a `rejection`. */
export function RejectionBanner({ rejection }) {
  if (!rejection) return null;
  return (
    <Banner
      tone="danger"
      icon="chatbubble-ellipses-outline"
      title={`Feedback from ${rejection.preceptorName}`}
      message={rejection.comment}
    />
  );
}

/** Leads back to a record's form if that was left unsaved, since the record itself still shows the old text. */
export function UnsavedBanner({ record }) {
  const forms = useUnfinishedForms(useIsFocused()).data;
  if (!forms?.some(({ id }) => id === record.id)) return null;
  return (
    <Banner
      tone="warning"
      icon="pencil"
      title="You have unsaved changes"
      message="They are not shown here. Tap to finish them."
      onPress={() => router.navigate(editRoute(record))}
    />
  );
}
