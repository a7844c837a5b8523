import { Questions } from "@/components/records/Questions";
import { RecordPlace } from "@/components/records/RecordContent";
import { useFirstFault } from "@/hooks/useFirstFault";
import { recordTitle } from "@/utils/records";
import { StudentName } from "./StudentName";

/** The questions of each record in a decision that has any. `answers` and `errors` go by the records' places. */
export function Evaluations({ records, answers, errors, failure, onChange }) {
  const ref = useFirstFault(failure);
  return (
    <div ref={ref} className="space-y-4 empty:hidden">
      {records.map(
        (record, at) =>
          record.asked.length > 0 && (
            <section key={record.id} className="space-y-3 border-t border-line pt-3">
              <p className="font-semibold">
                <StudentName record={record} />: {recordTitle(record)}
                <RecordPlace record={record} />
              </p>
              <Questions
                questions={record.asked}
                answers={answers[at]}
                errors={failure ? errors[at] : undefined}
                onChange={(changed) => onChange(answers.with(at, changed))}
              />
            </section>
          ),
      )}
    </div>
  );
}
