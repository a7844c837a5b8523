import { countOf } from "@practicum-logbook/domain";
import { useState } from "react";
import {
  Banner,
  Button,
  Chip,
  ChipGroup,
  ErrorBanner,
  Field,
  FormScreen,
  goBack,
  QueryState,
  Screen,
} from "@/components/ui";
import { useAddressee, useAskByMail, useCorrectAddress } from "@/hooks/useMailSignOff";
import { useSitting } from "@/hooks/useSitting";
import { SignerFields } from "./SignerFields";

const ASK = "Ask by e-mail";
const CORRECT = "Correct the address";
const NOBODY = { name: "", email: "" };
const WHAT_GOES = {
  signed: "All that was signed together goes to this address, with its decisions and signature.",
  asked: "The whole request goes to this address instead, which may be someone else's.",
  elsewhere:
    "This was sent from another phone, so only this item goes, with no decision or signature. If it was signed there, correct the address there to keep them.",
};

function AddressForm({ title, subtitle, note, people = [], initial, button, action, subject }) {
  const [signer, setSigner] = useState(initial);
  const problems = action.error?.fields ?? {};
  function change(part) {
    setSigner({ ...signer, ...part });
    action.clearError();
  }
  return (
    <FormScreen
      title={title}
      subtitle={subtitle}
      footer={
        <>
          {!problems.name && !problems.email && <ErrorBanner error={action.error} />}
          <Button
            title={button}
            busy={action.pending}
            onPress={async () => (await action.run(subject, signer)).ok && goBack()}
          />
        </>
      }
    >
      {people.length > 0 && (
        <Field label="Who saw this work?">
          <ChipGroup label="Who saw this work?">
            {people.map(({ name, email }) => (
              <Chip
                key={email}
                label={name}
                selected={email === signer.email}
                onPress={() => change({ name, email })}
              />
            ))}
          </ChipGroup>
        </Field>
      )}
      <SignerFields
        whose="Their"
        signer={signer}
        problems={problems}
        onChange={(field, text) => change({ [field]: text })}
      />
      <Banner icon="mail-outline" message={note} />
    </FormScreen>
  );
}

const Opening = ({ title, query }) => (
  <Screen title={title}>
    <QueryState query={query}>{() => null}</QueryState>
  </Screen>
);

/** Where a student who left with no signature asks for one. */
export function AskScreen({ ids }) {
  const query = useSitting(ids);
  const ask = useAskByMail();
  if (!query.data) return <Opening title={ASK} query={query} />;
  const { records, placement, preceptors, guests } = query.data;
  return (
    <AddressForm
      title={ASK}
      subtitle={[countOf(records.length, "item"), placement?.siteName].filter(Boolean).join(" · ")}
      note="They get a link to read these items and decide, with no login. Your coordinator approves a new address first."
      people={[...preceptors, ...guests].filter(({ email }) => email)}
      initial={NOBODY}
      button="Send the request"
      action={ask}
      subject={records.map(({ id }) => id)}
    />
  );
}

/** Where the address of a record's request is put right. */
export function CorrectAddressScreen({ id }) {
  const query = useAddressee(id);
  const correct = useCorrectAddress();
  if (!query.data) return <Opening title={CORRECT} query={query} />;
  const { signer, count, kind } = query.data;
  return (
    <AddressForm
      title={CORRECT}
      subtitle={countOf(count, "item")}
      note={WHAT_GOES[kind]}
      initial={signer}
      button="Send to this address"
      action={correct}
      subject={id}
    />
  );
}
