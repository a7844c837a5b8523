import { createBrowserRouter } from "react-router";
import { Gate, Home, PageFailure, PageNotFound } from "./components/layout/guards";
import { SiteLayout } from "./components/layout/SiteLayout";
import { AccreditationPage } from "./pages/AccreditationPage";
import { AttentionPage } from "./pages/AttentionPage";
import { AuditPage } from "./pages/AuditPage";
import { BroadcastPage } from "./pages/BroadcastPage";
import { ClassPage } from "./pages/ClassPage";
import { ConfirmPage } from "./pages/ConfirmPage";
import { GuestsPage } from "./pages/GuestsPage";
import { ImportsPage } from "./pages/ImportsPage";
import { MyStudentPage, MyStudentsPage } from "./pages/MyStudentsPage";
import { LabSheetPage } from "./pages/LabSheetPage";
import { PeoplePage } from "./pages/PeoplePage";
import { PinPage } from "./pages/PinPage";
import { PrivacyPage } from "./pages/PrivacyPage";
import { ReportsPage } from "./pages/ReportsPage";
import { ReviewPage } from "./pages/ReviewPage";
import { SignedPage } from "./pages/SignedPage";
import { StudentPage } from "./pages/StudentPage";
import { TranscriptPage } from "./pages/TranscriptPage";

const pages = [
  { path: "class", Component: ClassPage },
  { path: "class/:studentId", Component: StudentPage },
  { path: "class/:studentId/transcript", Component: TranscriptPage },
  { path: "attention", Component: AttentionPage },
  { path: "review", Component: ReviewPage },
  { path: "my-students", Component: MyStudentsPage },
  { path: "my-students/:studentId", Component: MyStudentPage },
  { path: "lab", Component: LabSheetPage },
  { path: "reports", Component: ReportsPage },
  { path: "reports/accreditation", Component: AccreditationPage },
  { path: "audit", Component: AuditPage },
  { path: "broadcast", Component: BroadcastPage },
  { path: "people", Component: PeoplePage },
  { path: "guests", Component: GuestsPage },
  { path: "imports", Component: ImportsPage },
  { path: "signed", Component: SignedPage },
  { path: "pin", Component: PinPage },
];

export const router = createBrowserRouter(
  [
    { path: "privacy", Component: PrivacyPage, ErrorBoundary: PageFailure },
    { path: "confirm", Component: ConfirmPage, ErrorBoundary: PageFailure },
    {
      Component: SiteLayout,
      ErrorBoundary: PageFailure,
      children: [
        { index: true, Component: Home },
        { Component: Gate, children: pages },
        { path: "*", Component: PageNotFound },
      ],
    },
  ],
  { basename: "/site" },
);
