// Made-up narratives that read, and compress, much as a student's do: phrases recur, but no sentence is fixed.

/** Each `{name}` is one of that list, and each `{low-high}` a number. */
const PHRASES = {
  opening: `{18-94} year old {came} with {complaint} {since}|Called to {place} for {complaint}|{Came} {since}, \
complaining of {complaint} and {complaint}|Asked by {who} to see a patient in {place} with {complaint}|\
Handover from {who}: {complaint} {since}, history of {history}|Known {history}, found in {place} with {complaint}`,
  finding: `BP {88-178}/{48-104}, HR {46-138}, RR {10-32}, sats {86-100}% on {air}|Temp {35-39}.{0-9}, glucose \
{2-19}.{0-9}|On examination {sign} and {sign}|I noticed {sign}, which {who} confirmed|Pain {1-10}/10 in the {side} \
{part}, {quality}|GCS {9-15}, {sign}|Takes {drug} and {drug} for {history}|Allergic to {drug}|\
The {side} {part} was {look} but not {look}`,
  action: `I {did} {how}|{Did} and then {did}|Gave {drug} {1-100} mg at {10-23}:{10-59} after checking with {who}|\
With {who} watching I {did}|We {did} because of {complaint}|After {2-45} minutes I {did} {how}|\
{Who} {did} while I {did}|Needed {2-4} goes before I had {did}`,
  lesson: `Next time I will {aim}|I felt {feeling} when {moment}|{Who} said to {aim} and to {aim}|\
Need to read up on {topic}|I was {feeling} at first, especially when {moment}|We talked afterwards about {topic}|\
Went better than last time, though I should {aim}|Still {feeling} about {topic}`,
  came: "presented|was brought in|walked in|was referred|was admitted|returned|was transferred|self-presented",
  complaint: `central chest pain|shortness of breath|a fall from standing|dizziness|vomiting|a productive cough|\
abdominal cramps|new confusion|a scalp laceration|palpitations|urinary retention|a swollen calf|fever and rigors|\
a witnessed seizure|slurred speech|lower back pain|a dog bite|scalds from a kettle|an itchy rash|a nosebleed|\
black stools|a severe headache|wheezing|general weakness|a twisted ankle|blurred vision|poor oral intake|fainting`,
  since: `since last night|for {2-9} days|after dinner|on waking|for about {2-12} hours|while gardening|\
at work|following surgery|over the weekend|during football practice|on and off for weeks|after a long flight`,
  place: `bay {1-14}|a care home|the waiting room|a farmhouse kitchen|room {2-48}|the day unit|a supermarket car park|\
recovery|an upstairs flat|the dialysis suite|triage|a school gym|the roadside|outpatients`,
  who: `my preceptor|the charge nurse|the registrar|the senior paramedic|the pharmacist|a second-year student|\
the night team|the physio|the anaesthetist|the ward sister|my crewmate|the consultant`,
  history: `type 2 diabetes|COPD|atrial fibrillation|hypertension|asthma|dementia|epilepsy|heart failure|\
kidney disease|a previous stroke|osteoporosis|depression|alcohol dependence|hypothyroidism|gout|breast cancer`,
  air: "room air|{1-6} L nasal prongs|a non-rebreather|a venturi mask",
  sign: `crackles at both bases|clammy skin|equal and reactive pupils|guarding|pitting oedema|an irregular pulse|\
dry mucous membranes|delayed capillary refill|a facial droop|accessory muscle use|old bruising|a fine tremor|\
reduced grip strength|quiet bowel sounds|mild jaundice|no obvious deformity|a raised JVP|cold peripheries`,
  side: "left|right",
  part: "forearm|hip|shoulder|knee|flank|wrist|heel|thigh|hand|shin|elbow|groin|jaw|foot",
  quality:
    "sharp|dull and constant|worse on movement|radiating|burning|eased by rest|coming in waves|throbbing",
  look: "red|tender|swollen|hot|oozing|numb|mottled|stiff|blistered|broken",
  drug: `paracetamol|morphine|ondansetron|aspirin|salbutamol|metformin|warfarin|furosemide|amoxicillin|ibuprofen|\
ramipril|prednisolone|ketamine|bisoprolol|omeprazole|ceftriaxone|sertraline|diazepam|enoxaparin|codeine`,
  did: `sited a cannula in the {side} {part}|recorded a 12-lead ECG|drew bloods and cultures|irrigated the wound|\
applied a vacuum splint|set up a nebuliser|primed the giving set|repeated the observations|passed a catheter|\
explained the plan to the family|suctioned the airway|changed the dressing|removed {3-14} sutures|gained consent|\
helped with a log roll|checked the wristband|listened to the chest|scanned the bladder|phoned ahead|\
measured for a collar|started a fluid chart|dipped the urine|wrote up the notes|raised the head of the bed`,
  how: `without prompting|using aseptic technique|under supervision|at the second attempt|in the moving vehicle|\
with some help|in poor light|slowly but safely|as per protocol|while keeping them talking|before transfer`,
  aim: `lay out my equipment first|anchor the vein better|speak up sooner|slow down|ask open questions|\
recheck the expiry date|keep my handover shorter|warn the patient before touching|document as I go|\
lower the angle|count the breaths for a full minute|ask for an interpreter|mind my own posture|label at the bedside`,
  feeling: "nervous|confident|rushed|unsure|calm|clumsy|out of my depth|pleased|embarrassed|curious",
  moment: `the daughter started crying|the monitor alarmed|there was no flashback|everyone looked at me|\
they refused at first|the pump kept beeping|I had to lead|my gloves tore|the doctor questioned me|we got lost`,
  topic: `{history}|the dose of {drug}|causes of {complaint}|capacity and consent|sepsis screening|\
pressure area care|reading blood gases|safeguarding|breaking bad news|early warning scores`,
};

const CHOICES = Object.fromEntries(Object.entries(PHRASES).map(([name, list]) => [name, list.split("|")]));

const capitalised = (text) => text[0].toUpperCase() + text.slice(1);

/**
 * A small seeded generator of numbers from 0 up to 1.
 * @param {number} seed
 * @returns {() => number}
 */
export function seeded(seed) {
  let state = Math.imul(seed, 2654435761);
  return () => (state = (Math.imul(state, 1664525) + 1013904223) >>> 0) / 2 ** 32;
}

/**
 * Makes narratives of about 370 characters.
 * @param {number} count
 * @param {number} seed
 * @returns {string[]}
 */
export function narratives(count, seed) {
  const random = seeded(seed);
  const between = (low, high) => low + Math.floor(random() * (high - low + 1));
  function write(name) {
    if (/^\d/.test(name)) return between(...name.split("-").map(Number));
    const choices = CHOICES[name.toLowerCase()];
    return choices[between(0, choices.length - 1)].replace(/\{(.+?)\}/g, (_, inner) => write(inner));
  }
  const some = (name, low, high) => Array(between(low, high)).fill(name);
  return Array.from({ length: count }, () =>
    ["opening", ...some("finding", 1, 3), ...some("action", 1, 3), ...some("lesson", 1, 2)]
      .map((name) => `${capitalised(write(name))}.`)
      .join(" "),
  );
}
