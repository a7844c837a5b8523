import { countOf, formatDate, listedPlacements } from "@practicum-logbook/domain";
import { useState } from "react";
import {
  Banner,
  Button,
  ButtonRow,
  Card,
  ErrorBanner,
  grow,
  ListRow,
  ProgressBar,
  SelectField,
  Text,
} from "@/components/ui";
import { useLogbookPdf } from "@/hooks/useLogbookPdf";
import { useReference } from "@/hooks/useOverview";

const DELIVERIES = [
  { delivery: "share", title: "Share PDF", verb: "Share", icon: "share-outline" },
  { delivery: "print", title: "Print", verb: "Print", icon: "print-outline" },
];

const spanOf = (outlines) => `${countOf(outlines.length, "item")}, from ${formatDate(outlines[0].at)}`;

function PartChoice({ parts, index, choosePart }) {
  const options = parts.map((outlines, at) => ({
    value: String(at),
    label: `Part ${at + 1} of ${parts.length}`,
    detail: spanOf(outlines),
  }));
  return (
    <>
      <Banner
        tone="primary"
        role="alert"
        message={`This is too long for a phone to make as one PDF, so it comes in ${parts.length} parts. Share or print each one.`}
      />
      <SelectField
        hideLabel
        label="Part"
        options={options}
        value={String(index)}
        onChange={(at) => choosePart(Number(at))}
      />
    </>
  );
}

function Progress({ fraction }) {
  const step = fraction < 1 ? "Reading your logbook" : "Making the pages";
  return (
    <>
      <Text variant="caption">{step}…</Text>
      <ProgressBar fraction={fraction} label={step} />
    </>
  );
}

/** Shares or prints the logbook, for one placement or all. */
export function LogbookPdfCard() {
  const placements = listedPlacements(useReference().data?.placements ?? []);
  const [placementId, setPlacementId] = useState(null);
  const pdf = useLogbookPdf(placementId);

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
      {pdf.parts && <PartChoice {...pdf} />}
      {pdf.progress && <Progress {...pdf.progress} />}
      <ErrorBanner error={pdf.error} />
      {pdf.missingSignatures > 0 && (
        <Banner
          tone="warning"
          role="alert"
          message={`${countOf(pdf.missingSignatures, "signature")} drawn on another phone could not be fetched. Make the PDF again when you have a signal.`}
        />
      )}
      <ButtonRow>
        {DELIVERIES.map(({ delivery, title, verb, icon }) => (
          <Button
            key={delivery}
            compact
            variant="secondary"
            busy={pdf.progress?.delivery === delivery}
            onPress={() => pdf.run(delivery)}
            style={grow}
            title={pdf.parts ? `${verb} part ${pdf.index + 1}` : title}
            icon={icon}
          />
        ))}
      </ButtonRow>
    </Card>
  );
}
