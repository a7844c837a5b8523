import { Brand } from "@/components/layout/Brand";
import { Page } from "@/components/layout/Page";
import { Card } from "@/components/ui";

const SECTIONS = {
  "What is kept": [
    "Your name, e-mail address, cohort and placements, which your program enters.",
    "What you log: entries, journals, shifts and photos, with their signatures, comments and ratings.",
    "The name and work address of anyone who signs for you or is asked to.",
    "When each change was made and on which device, and a token for sending your phone notifications.",
  ],
  "What is not": [
    "The app has no field for a patient's name, and removes the location from photos. Don't write or photograph anything that identifies a patient.",
    "It has no advertising or analytics, and never asks where your phone is.",
  ],
  "Who sees it": [
    "Your program's instructors and coordinators see all but your drafts. Whoever runs its server can reach those too.",
    "A preceptor sees your progress, the work at their placement, and what you hand or send to them. Your journals are theirs to read only if you do that.",
    "Notifications pass through Expo's push service and your phone's maker. Mail goes through your program's mail server.",
  ],
  "Where, and for how long": [
    "It is on your phone and on your program's server, and is encrypted on the way between them. Signing out removes it from the phone.",
    "Your program decides how long to keep it. Ask your coordinator to see, correct or remove what is held about you.",
  ],
};

/** What the logbook keeps, for anyone to read. A program with a policy of its own links the app to that instead. */
export function PrivacyPage() {
  return (
    <main className="mx-auto max-w-xl space-y-4 p-4">
      <Brand />
      <Page
        title="Privacy"
        lead="The program that gave you your login runs this logbook, and is responsible for what it holds."
      >
        {Object.entries(SECTIONS).map(([title, lines]) => (
          <Card key={title} title={title}>
            {lines.map((line) => (
              <p key={line}>{line}</p>
            ))}
          </Card>
        ))}
      </Page>
    </main>
  );
}
