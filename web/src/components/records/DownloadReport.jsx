import { toStamp, writtenDate } from "@practicum-logbook/domain";
import { useMutation } from "@tanstack/react-query";
import { Download } from "lucide-react";
import { Button, ErrorNotice } from "@/components/ui";
import { fetchFile } from "@/services/api";
import { saveFile } from "@/utils/saveFile";
import { withoutBlanks } from "@/utils/withoutBlanks";

/** Downloads a report. One that is cut off on the way is reported, never saved as if it were whole. */
export function DownloadReport({ name, params, ...rest }) {
  const download = useMutation({
    mutationFn: () => fetchFile(`/staff/reports/${name}`, "text/csv", withoutBlanks(params)),
    onSuccess: (blob) => saveFile(blob, `${name}-${writtenDate(toStamp(Date.now()))}.csv`),
  });
  return (
    <>
      <ErrorNotice error={download.error} />
      <Button icon={Download} busy={download.isPending} onClick={() => download.mutate()} {...rest}>
        Download CSV
      </Button>
    </>
  );
}
