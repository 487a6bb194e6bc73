import type { Notes } from './notes';

export const URGENT_NOTES: Notes = {
  selfHarm:
    'I’m sorry you are going through this. I’m an automatic training coach and can’t give you the help you deserve. If you might act on these thoughts, call your emergency number now; otherwise please contact a crisis line, your doctor or someone you trust today.',
  warningSymptom:
    'Stop riding now.\n\nCall your emergency number if you have chest pain or tightness, faintness, an irregular heartbeat, unusual breathlessness or confusion, or have hit your head. Don’t drive yourself.\n\nIf it has passed, get medical advice today and don’t train until you are cleared. I can’t assess symptoms.',
};

export const MEDICAL_NOTES: Notes = {
  pregnancy:
    'I can’t give medical clearance for training during or after pregnancy. Ask your doctor or midwife which intensities are right for you before you do any hard sessions; your plan doesn’t take pregnancy into account.',
  illness:
    'I can’t give medical advice, but don’t train with a fever or while you feel ill, not even easy. Rest, and see a doctor if it persists or gets worse. A few days off cost almost no fitness.',
  medicine:
    'I can’t advise on medicines or drugs, or on training while you take them. Ask your doctor or pharmacist, and tell them how hard and how long you ride.',
};

/** Follows any other answer to a message that mentions hurting. */
export const PAIN_CAUTION =
  'If this is pain rather than effort or tired muscles, stop and see a doctor.';

/** Ends the reply to a message that was not recognized, in case it described a symptom. */
export const HEALTH_FALLBACK =
  'If it is about pain or feeling unwell, stop riding and ask a doctor.';

/** Follows the first training answer after a health question. */
export const HEALTH_REMINDER =
  'This doesn’t allow for the health question you just raised; that comes first.';

export const GENERAL_MEDICAL_NOTE =
  'I can’t diagnose or give medical advice. Avoid any riding that hurts or brings it on, and see a doctor or physiotherapist before you train through it. If it is sudden, severe or getting worse, stop and call your emergency number.';
