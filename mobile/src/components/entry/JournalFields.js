import { useState } from "react";
import { Banner, Chip, ChipGroup, Field, Text } from "@/components/ui";
import { colors } from "@/theme";
import { NarrativeField } from "./NarrativeField";
import { WhenAndWhere } from "./WhenAndWhere";

const PROMPTS = {
  "What happened": "Describe the situation. What did you notice first, and what did you do?",
  "How it felt": "What were you thinking and feeling at the time, and afterwards?",
  "What I learned": "What went well, what did not, and why do you think so?",
  "Next time": "What will you do differently, and what will you read or practise first?",
};

/** A journal's writing area. A prompt is only a hint: it never becomes part of the text. */
export function JournalFields() {
  const [prompt, setPrompt] = useState(null);
  return (
    <>
      <WhenAndWhere />
      <Field label="Prompts (optional)">
        <ChipGroup scroll label="Reflection prompts">
          {Object.keys(PROMPTS).map((name) => (
            <Chip
              key={name}
              label={name}
              selected={name === prompt}
              onPress={() => setPrompt(name === prompt ? null : name)}
            />
          ))}
        </ChipGroup>
        {prompt && (
          <Text color={colors.primaryText} aria-live="polite">
            {PROMPTS[prompt]}
          </Text>
        )}
      </Field>
      <NarrativeField journal label="Your reflection" placeholder="Your first sentence becomes the title." />
      <Banner
        tone="neutral"
        icon="lock-closed-outline"
        message="A draft is private to you. Once you submit it, your program's instructors and coordinators can read it. A preceptor sees it only if you ask them to sign it."
      />
    </>
  );
}
