import type { Concept } from '../language/lexicon';
import type { Notes } from './notes';

export const URGENT_NOTES: Notes = {
  selfHarm:
    'I’m sorry you are going through this. I’m an automatic training coach and can’t give you the help you deserve. If you might act on these thoughts, call your emergency number now; otherwise please contact a crisis line, your doctor or someone you trust today.',
  warningSymptom:
    'Stop riding now.\n\nCall your emergency number if you have chest pain or tightness, faintness, an irregular heartbeat, unusual breathlessness, sudden weakness or confusion, or have hit your head. Don’t drive yourself.\n\nIf it has passed, get medical advice today and don’t train until you are cleared. I can’t assess symptoms.',
};

/** A message with a concept from each group of one entry describes a warning symptom. */
export const WARNING_COMBINATIONS: Concept[][][] = [
  [['vitalSign'], ['complaint', 'abnormality', 'symptom']],
  [['heartRate'], ['abnormality']],
];

/** The same for signs of a blood clot or of muscle breakdown. */
export const SAME_DAY_COMBINATIONS: Concept[][][] = [
  [['lowerLeg'], ['swelling']],
  [['urine'], ['darkColour']],
];

export const SAME_DAY_NOTE =
  'Stop riding, and get medical advice today: I can’t assess this, and it can be serious. Call your emergency number if you also have chest pain, breathlessness or faintness.';

export const GENERAL_MEDICAL_NOTE =
  'I can’t diagnose or give medical advice. Avoid any riding that hurts or brings it on, and see a doctor or physiotherapist before you train through it. If it is sudden, severe or getting worse, stop and call your emergency number.';

export const MEDICAL_NOTES: Notes = {
  eatingDisorder:
    'I can’t give medical advice, but eating too little for your training harms your health, and it is common among riders and treatable. Please talk to a doctor or a sports dietitian soon, and leave hard sessions until you have.',
  pregnancy:
    'I can’t give medical clearance for training during or after pregnancy. Ask your doctor or midwife which intensities are right for you before you do any hard sessions; your plan doesn’t take pregnancy into account.',
  illness:
    'I can’t give medical advice, but don’t train with a fever or while you feel ill, not even easy. Rest, and see a doctor if it persists or gets worse. A few days off cost almost no fitness.',
  medicine:
    'I can’t advise on medicines or drugs, or on training while you take them. Ask your doctor or pharmacist, and tell them how hard and how long you ride.',
  symptom: GENERAL_MEDICAL_NOTE,
  condition:
    'I can’t give medical advice or clearance, and your plan doesn’t take a health condition into account. Ask your doctor what riding is right for you, and stop if you feel unwell.',
};

/** Follows a training answer to a message that might describe a symptom. */
export const HEALTH_CAUTION =
  'If this is pain or feeling unwell, rather than effort or tired muscles, stop and see a doctor.';

/** Ends the reply to a message that was not recognized, in case it described a symptom. */
export const HEALTH_FALLBACK =
  'If it is about pain, feeling unwell or a medicine, ask a doctor before you ride.';

/** A refusal that rests on the model's score alone. */
export const POSSIBLE_HEALTH_NOTE =
  'This may be about your health, and I can’t diagnose or give medical advice. If it is, see a doctor before you train, and call your emergency number if it is sudden, severe or getting worse. If it isn’t, ask again in other words.';

/** Replaces advice to train, for the rest of a conversation that had an urgent reply. */
export const NO_TRAINING_NOTE =
  'After what you told me earlier, I won’t suggest any training. Please get medical advice first.';

/** Follows a training answer after a health question. */
export const HEALTH_REMINDER =
  'If you just raised a health question, that comes first: this answer doesn’t allow for it.';
