import { useSearchParams } from "react-router";
import { withoutBlanks } from "@/utils/withoutBlanks";

/**
 * A page's filters, kept in its address so that they survive a reload, a link and the back button.
 * @param {string[]} names
 * @returns {[Record<string, string>, (changes: Record<string, string>) => void]}
 */
export function useFilters(names) {
  const [params, setParams] = useSearchParams();
  const filters = Object.fromEntries(names.map((name) => [name, params.get(name) ?? ""]));
  const change = (changes) =>
    setParams(withoutBlanks({ ...filters, ...changes }), {
      replace: true,
      preventScrollReset: true,
      flushSync: true,
    });
  return [filters, change];
}
