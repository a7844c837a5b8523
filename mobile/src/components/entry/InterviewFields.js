import { interviewsIn, sameCode } from "@practicum-logbook/domain";
import { useController } from "react-hook-form";
import { Chip, ChipGroup, Field } from "@/components/ui";
import { useReference } from "@/hooks/useOverview";
import { NarrativeField } from "./NarrativeField";
import { WhenAndWhere } from "./WhenAndWhere";

/** A request for one of the program's interviews, with the student's own view. */
export function InterviewFields() {
  const { field } = useController({ name: "formCode" });
  const interviews = interviewsIn(useReference().data?.forms);
  const chosen = field.value ?? interviews[0]?.form ?? "";
  return (
    <>
      <Field
        label="Interview"
        hint="Whoever signs this reads your view, and answers the interview's questions."
      >
        <ChipGroup label="Interview">
          {interviews.map(({ form, title }) => (
            <Chip
              key={form}
              label={title}
              selected={sameCode(form, chosen)}
              onPress={() => field.onChange(form)}
            />
          ))}
        </ChipGroup>
      </Field>
      <WhenAndWhere />
      <NarrativeField label="Your own view" placeholder="What is going well, and what you want to work on" />
    </>
  );
}
