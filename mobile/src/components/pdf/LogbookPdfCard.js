import { countOf, formatDate } from "@practicum-logbook/domain";
import { useState } from "react";
import { Banner, Button, ButtonRow, Card, ErrorBanner, grow, ListRow, SelectField } from "@/components/ui";
import { useLogbookPdf } from "@/hooks/useLogbookPdf";
import { useReference } from "@/hooks/useOverview";

const DELIVERIES = [
  { delivery: "share", title: "Share PDF", icon: "share-outline" },
  { delivery: "print", title: "Print", icon: "print-outline" },
];

/** Shares or prints the logbook, for one placement or all. */
export function LogbookPdfCard() {
  const placements = useReference().data?.placements ?? [];
  const pdf = useLogbookPdf();
  const [placementId, setPlacementId] = useState(null);
  const [latest, setLatest] = useState({});

  async function deliver(delivery) {
    if (pdf.pending) return;
    setLatest({ delivery });
    setLatest({ missingSignatures: (await pdf.run(delivery, placementId)).value });
  }

  const options = placements.map(({ id, siteName, startDate }) => ({
    value: id,
    label: siteName,
    detail: `From ${formatDate(startDate)}`,
  }));
  return (
    <Card>
      <ListRow
        plain
        icon="document-text-outline"
        title="Your logbook as a PDF"
        subtitle="Progress, hours and all that you have submitted, journals included. It needs no signal."
      />
      {placements.length > 1 && (
        <SelectField
          hideLabel
          label="Placements to include"
          options={[{ value: "", label: "All placements" }, ...options]}
          value={placementId ?? ""}
          onChange={(id) => setPlacementId(id || null)}
        />
      )}
      <ErrorBanner error={pdf.error} />
      {latest.missingSignatures > 0 && (
        <Banner
          tone="warning"
          role="alert"
          message={`${countOf(latest.missingSignatures, "signature")} drawn on another phone could not be fetched. Make the PDF again when you have a signal.`}
        />
      )}
      <ButtonRow>
        {DELIVERIES.map(({ delivery, ...look }) => (
          <Button
            key={delivery}
            compact
            variant="secondary"
            busy={latest.delivery === delivery}
            onPress={() => deliver(delivery)}
            style={grow}
            {...look}
          />
        ))}
      </ButtonRow>
    </Card>
  );
}
