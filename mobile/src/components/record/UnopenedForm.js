import { Redirect } from "expo-router";
import { QueryState, Screen } from "@/components/ui";
import { detailRoute } from "./routes";

/**
 * Stands in for a form that has not opened. A form's address outlives its submission, in a browser's history,
 * and then leads to the record itself.
 */
export function UnopenedForm({ title, query, recordType, id }) {
  if (query.error?.code === "locked") return <Redirect href={detailRoute({ recordType, id })} />;
  return (
    <Screen title={title}>
      <QueryState query={query} />
    </Screen>
  );
}
