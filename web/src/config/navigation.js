import { COORDINATORS, FACULTY, STAFF } from "@practicum-logbook/domain";
import {
  ClipboardCheck,
  FileDown,
  FileUp,
  Flag,
  GraduationCap,
  FlaskConical,
  Grid3x3,
  KeyRound,
  Megaphone,
  ShieldCheck,
  Signature,
  UserCheck,
  Users,
} from "lucide-react";

/** The site's pages, in the sidebar's order. A role's first page is its home. */
const PAGES = [
  { path: "/class", label: "Class", icon: Grid3x3, roles: FACULTY },
  { path: "/attention", label: "Needs attention", icon: Flag, roles: FACULTY },
  { path: "/review", label: "Review", icon: ClipboardCheck, roles: STAFF },
  { path: "/my-students", label: "My students", icon: GraduationCap, roles: ["preceptor"] },
  { path: "/lab", label: "Lab sheet", icon: FlaskConical, roles: FACULTY },
  { path: "/reports", label: "Reports", icon: FileDown, roles: FACULTY },
  { path: "/audit", label: "Audit trail", icon: ShieldCheck, roles: FACULTY },
  { path: "/broadcast", label: "Broadcast", icon: Megaphone, roles: FACULTY },
  { path: "/people", label: "People", icon: Users, roles: COORDINATORS },
  { path: "/guests", label: "Guest signers", icon: UserCheck, roles: COORDINATORS },
  { path: "/imports", label: "Imports", icon: FileUp, roles: COORDINATORS },
  { path: "/signed", label: "Signed in my name", icon: Signature, roles: STAFF },
  { path: "/pin", label: "Sign-off PIN", icon: KeyRound, roles: STAFF },
];

/**
 * The pages that a role may open.
 * @param {string} role
 */
export function pagesFor(role) {
  return PAGES.filter(({ roles }) => roles.includes(role));
}
