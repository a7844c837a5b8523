import { answerTo } from "@practicum-logbook/domain";
import { Fragment, memo, useDeferredValue } from "react";
import { StyleSheet, View } from "react-native";
import { Text } from "@/components/ui";
import { space } from "@/theme";
import { DRAWN_FIRST } from "./CheckStep";
import { QuestionField } from "./QuestionField";
import { summaryOf } from "./wording";

// Said once for a run of questions on one scale, so that nobody has to tap a number to learn what it means.
function ScaleKey({ question: { kind, options }, previous }) {
  if (kind !== "scale" || String(options) === String(previous?.options)) return null;
  return (
    <Text variant="caption">{`1 is “${options[0]}”, and ${options.length} is “${options.at(-1)}”.`}</Text>
  );
}

const Questions = memo(function Questions({ record, answers, problems, titled, onChange }) {
  return (
    <View role="group" aria-label={record.title} style={styles.questions}>
      {titled && (
        <View style={styles.title}>
          <Text variant="strong" role="heading" aria-level={2}>
            {record.title}
          </Text>
          <Text variant="caption">{summaryOf(record)}</Text>
        </View>
      )}
      {record.asked.map((question, at) => {
        const field = `answer.${record.id}.${question.question}`;
        const answer = (value) =>
          onChange(record.id, { answers: { ...answers, [question.question]: value } }, field);
        return (
          <Fragment key={field}>
            <ScaleKey question={question} previous={record.asked[at - 1]} />
            <QuestionField
              question={question}
              value={answers?.[question.question] ?? answerTo(question, answers)}
              onChange={answer}
              error={problems[field]}
            />
          </Fragment>
        );
      })}
    </View>
  );
});

/** The program's questions about each of a sitting's items that has any. */
export function EvaluateStep({ firstName, form: { verdicts, toSign, problems, change } }) {
  const drawn = useDeferredValue(Infinity, DRAWN_FIRST);
  const signed = new Set(toSign.map(({ record }) => record.id));
  const asked = verdicts.filter(({ record }) => signed.has(record.id) && record.asked.length > 0);
  return (
    <>
      {asked.slice(0, drawn).map(({ record, answers }) => (
        <Questions
          key={record.id}
          record={record}
          answers={answers}
          problems={problems}
          titled={asked.length > 1 || record.asked[0].on === "skill"}
          onChange={change}
        />
      ))}
      <Text variant="caption">{`${firstName} and the program's instructors will see this.`}</Text>
    </>
  );
}

const styles = StyleSheet.create({
  questions: { gap: space.md },
  title: { marginTop: space.sm },
});
