import { groupByCategory, newId, newTick } from "@practicum-logbook/domain";
import { useCallback, useMemo, useState } from "react";
import { usePhone } from "./useLogbook";

const MOST_USED = 5;
const MOST_RECENT = 3;
const SHORT_LIST = 8;

const skillIdsOf = (rows) => rows.map(({ skillId }) => skillId);

function firstSkillIds({ values }, { heldEntries, mostUsedIds }, { skills, recent }) {
  const current = skills.filter(({ retired }) => !retired).map(({ id }) => id);
  const ids = [
    ...skillIdsOf([...heldEntries, ...values.ticks]),
    ...mostUsedIds.filter((id) => current.includes(id)).slice(0, MOST_USED),
    ...recent.slice(0, MOST_RECENT).map(({ id }) => id),
    ...(current.length <= SHORT_LIST ? current : []),
  ];
  return [...new Set(ids)];
}

function rowsByCategory(skills) {
  return groupByCategory(skills).flatMap(({ category, skills: alike }) =>
    alike.map((skill, at) => ({
      id: skill.id,
      skill,
      heading: at === 0 ? category : null,
      isLast: at === alike.length - 1,
    })),
  );
}

/**
 * The skills that a form offers, and the ways to tick them. A tick moves no row, so the next is where it was.
 * @param {import("react-hook-form").UseFormReturn} fields
 * @param {{ form: object, aids: object }} opened from `useOpenedEntryForm`
 * @param {{ skills: object[], recent: object[] }} list from `useSkills`
 * @returns {{ first: object[], rest: object[], tick: Function, tickFound: Function, untick: Function,
 *   change: Function }} `first` are the skills to show before all others; `rest` are rows, by category
 */
export function useTicks({ getValues, setValue, clearErrors }, { form, aids }, list) {
  const phone = usePhone();
  const [firstIds, setFirstIds] = useState(() => firstSkillIds(form, aids, list));
  const { skills } = list;

  const update = useCallback(
    (change) => setValue("ticks", change(getValues("ticks"))),
    [getValues, setValue],
  );

  const actions = useMemo(() => {
    function tick(skillId) {
      if (skillIdsOf(getValues("ticks")).includes(skillId)) return;
      // A skill that is unticked and ticked again keeps its entry's id and details.
      const earlier = form.values.ticks.find((it) => it.skillId === skillId);
      update((ticks) => [...ticks, earlier ?? newTick(newId(phone.crypto), skillId)]);
      clearErrors("skillId");
    }
    return {
      tick,
      tickFound(skillId) {
        if (!skillIdsOf(aids.heldEntries).includes(skillId)) tick(skillId);
        setFirstIds((ids) => [...new Set([skillId, ...ids])]);
      },
      untick: (id) => update((ticks) => ticks.filter((it) => it.id !== id)),
      change: (id, details) =>
        update((ticks) => ticks.map((it) => (it.id === id ? { ...it, ...details } : it))),
    };
  }, [aids, clearErrors, form, getValues, phone, update]);

  return useMemo(
    () => ({
      ...actions,
      first: firstIds.flatMap(
        (id) => [...skills, ...aids.tickedSkills].find((skill) => skill?.id === id) ?? [],
      ),
      rest: rowsByCategory(skills.filter(({ id, retired }) => !retired && !firstIds.includes(id))),
    }),
    [actions, aids, firstIds, skills],
  );
}
