import { answerTo, groupBy, yesOrNo } from "@practicum-logbook/domain";
import { Choices, Field } from "@/components/ui";

const CHOICES_OF = {
  scale: ({ options }) => options.map((words, at) => ({ value: at + 1, words: `${at + 1}. ${words}` })),
  yesno: () => [true, false].map((value) => ({ value, words: yesOrNo(value) })),
};

function Question({ question, answer, error, onAnswer }) {
  const label = question.required ? question.label : `${question.label} (optional)`;
  const shared = { label, error, onChange: onAnswer };
  const choices = CHOICES_OF[question.kind]?.(question);
  if (choices) return <Choices {...shared} choices={choices} value={answer} />;
  return <Field as="textarea" rows={2} {...shared} value={answer ?? ""} />;
}

/**
 * A record's evaluation, for its signer to fill in.
 * @param {object} props
 * @param {object[]} props.questions those that the record is asked
 * @param {Record<string, number | boolean | string>} props.answers
 * @param {Record<string, string>} [props.errors] by question code
 * @param {(answers: object) => void} props.onChange
 */
export function Questions({ questions, answers, errors = {}, onChange }) {
  return Array.from(
    groupBy(questions, ({ title }) => title),
    ([title, ofForm]) => (
      <div key={title} className="space-y-3">
        <h3 className="font-bold text-primary-ink">{title}</h3>
        {ofForm.map((question) => (
          <Question
            key={question.question}
            question={question}
            answer={answers[question.question] ?? answerTo(question, answers)}
            error={errors[question.question]}
            onAnswer={(answer) => onChange({ ...answers, [question.question]: answer })}
          />
        ))}
      </div>
    ),
  );
}
