/** The `down` that Knex requires of every migration. */
export function down() {
  throw new Error("Migrations only go forward. To go back, restore a backup.");
}
