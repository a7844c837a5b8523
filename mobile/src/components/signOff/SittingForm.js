import { countOf, DECISIONS } from "@practicum-logbook/domain";
import { useNavigation } from "expo-router";
import { usePreventRemove } from "expo-router/react-navigation";
import { useEffect, useState } from "react";
import { AccessibilityInfo, StyleSheet, View } from "react-native";
import { Banner, Button, ConfirmDialog, ErrorBanner, FormScreen, useFormErrors } from "@/components/ui";
import { useSittingForm } from "@/hooks/useSitting";
import { space } from "@/theme";
import { CheckStep } from "./CheckStep";
import { EvaluateStep } from "./EvaluateStep";
import { SignStep } from "./SignStep";
import { tallyOf } from "./wording";

const VERBS = { approve: "Approve", reject: "Reject" };

function tallyOrGaps(verdicts, ending = "") {
  const undecided = verdicts.filter(({ decision }) => !decision).length;
  if (undecided > 0) return `Decide ${undecided} more to sign`;
  return verdicts.length > 0 ? tallyOf(verdicts, VERBS) + ending : "Nothing to sign";
}

function wordsFor({ step, toSign, signer }, { studentName, placement, records }, firstName) {
  const name = signer.person?.name.trim();
  const as = name ? ` as ${name}` : "";
  const where = `${studentName} · ${placement.siteName}`;
  const shifts = records.filter(({ recordType }) => recordType === "shift");
  const forms = new Set(records.flatMap(({ asked }) => asked.map(({ title }) => title)));
  return {
    all: { title: "Sign off 1 item", about: where, action: tallyOrGaps(toSign, as) },
    check: {
      title: shifts.length === 1 ? "Check the shift" : `Check ${countOf(records.length, "item")}`,
      about: where,
      action: tallyOrGaps(toSign),
    },
    evaluate: { title: `How did ${firstName} do?`, about: [...forms].join(", "), action: "Next: sign" },
    sign: { title: "Sign", about: tallyOf(toSign, DECISIONS), action: `Sign${as}` },
  }[step.name];
}

function LeaveGuard({ active }) {
  const navigation = useNavigation();
  const [exit, setExit] = useState(null);
  usePreventRemove(active, ({ data }) => setExit(data.action));
  if (!exit) return null;
  return (
    <ConfirmDialog
      destructive
      title="Leave without signing?"
      message="Your decisions and signature will not be kept. The items stay submitted."
      cancelTitle="Keep signing"
      confirmTitle="Leave"
      onCancel={() => setExit(null)}
      onConfirm={() => navigation.dispatch(exit)}
    />
  );
}

function NextButton({ title, form: { signing, toSign, next } }) {
  const errors = useFormErrors();
  async function press() {
    await next();
    errors.showFirst();
  }
  return (
    <>
      <ErrorBanner error={signing.error} />
      <Button
        title={signing.pending ? "Signing…" : title}
        busy={signing.pending}
        disabled={toSign.length === 0}
        onPress={press}
      />
    </>
  );
}

/** The signer's steps: check the items, evaluate the student, and sign. One item with no questions is one screen. */
export function SittingForm({ query, onSigned }) {
  const form = useSittingForm(query, onSigned);
  const { step, problems, signing } = form;
  const [firstName] = query.data.studentName.split(" ");
  const { title, about, action } = wordsFor(form, query.data, firstName);
  const shows = (name) => step.name === name || step.name === "all";
  useEffect(() => void AccessibilityInfo.announceForAccessibility(title), [title]);

  return (
    <>
      {/* Each step starts at its top. */}
      <FormScreen
        key={step.name}
        {...(step.number === 1 ? { leave: "close" } : { onLeave: () => signing.pending || form.back() })}
        title={title}
        subtitle={step.of > 1 ? `Step ${step.number} of ${step.of} · ${about}` : about}
        footer={
          <>
            {problems.records ? <Banner tone="warning" role="alert" message={problems.records} /> : null}
            <NextButton title={action} form={form} />
          </>
        }
      >
        <View style={[styles.body, signing.pending && styles.frozen]}>
          {shows("check") && <CheckStep groups={query.data.groups} form={form} />}
          {step.name === "evaluate" && <EvaluateStep firstName={firstName} form={form} />}
          {shows("sign") && <SignStep form={form} />}
        </View>
      </FormScreen>
      <LeaveGuard active={form.begun && !signing.pending} />
    </>
  );
}

const styles = StyleSheet.create({
  body: { gap: space.md },
  frozen: { pointerEvents: "none" },
});
