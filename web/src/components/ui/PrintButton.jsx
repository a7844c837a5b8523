import { Printer } from "lucide-react";
import { Button } from "./Button";

/** Prints the page. The browser's dialog can also save it as a PDF. */
export function PrintButton() {
  return (
    <Button icon={Printer} className="print:hidden" onClick={() => window.print()}>
      Print
    </Button>
  );
}
