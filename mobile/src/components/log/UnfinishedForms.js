import { router, useIsFocused } from "expo-router";
import { useState } from "react";
import { editRoute } from "@/components/record";
import { Banner } from "@/components/ui";
import { useUnfinishedForms } from "@/hooks/useEntries";

const UNFINISHED_SHOWN = 3;

/** The ways back into forms that were left unsaved: all, or those that match a `filter` of the Log. */
export function UnfinishedForms({ filter }) {
  const forms = useUnfinishedForms(useIsFocused(), filter).data ?? [];
  const [showAll, setShowAll] = useState(false);
  const shown = showAll ? forms : forms.slice(0, UNFINISHED_SHOWN);
  return (
    <>
      {shown.map((form) => (
        <Banner
          key={form.id}
          tone="warning"
          icon="pencil"
          title={`Unfinished: ${form.title}`}
          onPress={() => router.navigate(editRoute(form))}
        />
      ))}
      {shown.length < forms.length && (
        <Banner
          tone="warning"
          icon="ellipsis-horizontal"
          title={`Show ${forms.length - shown.length} more unfinished`}
          onPress={() => setShowAll(true)}
        />
      )}
    </>
  );
}
