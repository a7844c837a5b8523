/**
 * The placements on which the program lists a member of staff, latest first. Signing there as a guest is not that.
 * @param {import("../database.js").Database} db
 * @param {string} preceptorId
 * @returns {Promise<{ studentId: string, siteName: string, startDate: string, endDate: string }[]>}
 */
export function listOwnPlacements(db, preceptorId) {
  return db("placementPreceptors")
    .join("placements", "placements.id", "placementId")
    .where({ preceptorId })
    .orderBy("endDate", "desc")
    .select("studentId", "siteName", "startDate", "endDate");
}
