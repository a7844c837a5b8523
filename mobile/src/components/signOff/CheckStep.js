import { Fragment, useDeferredValue } from "react";
import { StyleSheet, View } from "react-native";
import { Card, Divider, Text } from "@/components/ui";
import { space } from "@/theme";
import { VerdictLine } from "./VerdictLine";
import { lineOf } from "./wording";

/** A long sitting opens at once with this many cards, and the rest follow the first frame. */
export const DRAWN_FIRST = 6;

// The contact itself is not being signed, but its skills' lines leave out what it says.
function PatientHeading({ contact }) {
  const { title, summary } = lineOf(contact, contact);
  return (
    <View style={styles.heading}>
      <Text variant="strong">{title}</Text>
      <Text variant="caption">{summary}</Text>
    </View>
  );
}

/** A sitting's items, a card for each patient, shift and lone entry. */
export function CheckStep({ groups, form: { verdicts, problems, change } }) {
  const drawn = useDeferredValue(Infinity, DRAWN_FIRST);
  const byId = new Map(verdicts.map((verdict) => [verdict.record.id, verdict]));
  const alone = verdicts.length === 1;
  return (
    <>
      {!alone && <Text variant="caption">Tap a line to reject it.</Text>}
      {groups.slice(0, drawn).map(({ id, contact, records }) => {
        const headed = contact && records[0].id !== contact.id;
        return (
          <Card key={id} style={styles.card}>
            {headed && <PatientHeading contact={contact} />}
            {records.map((record, at) => (
              <Fragment key={record.id}>
                {(at > 0 || headed) && <Divider />}
                <VerdictLine
                  record={record}
                  contact={contact}
                  decision={byId.get(record.id).decision}
                  comment={byId.get(record.id).comment}
                  alone={alone}
                  error={problems[`verdict.${record.id}`]}
                  onChange={change}
                />
              </Fragment>
            ))}
          </Card>
        );
      })}
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingVertical: space.xs },
  heading: { paddingVertical: space.sm },
});
