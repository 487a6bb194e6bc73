import { splitWords } from './words';

/** Common first names of four or more letters. Drug brands, such as Yasmin and Allegra, are omitted. */
export const FIRST_NAMES = splitWords(`aaron abigail adam adrian ahmed aisha alan alex alexander
  alice alison amanda amelia andrea andrew andy angela anna anne anthony ashley barbara barry becky
  benjamin beth brad brandon brenda brian bruce callum carl carlos caroline catherine charles charlie
  charlotte chloe chris christine christopher claire colin connor craig daniel danny darren dave
  david debbie dennis derek diana doug dylan eddie edward elizabeth ella ellie emily emma eric ethan
  fiona gareth gary gavin gemma geoff george gordon graham greg hannah helen henry isabel jacob jake
  james jamie jane janet jason jeff jennifer jenny jeremy jess jessica jill joanne john jonathan
  jordan jose joseph josh juan julia julie justin karen kate katie keith kelly kevin kyle larry laura
  lauren lewis liam linda lisa louise lucas lucy luis luke marco margaret maria martin mary matt
  matthew megan melissa michael michelle mick mike mohammed nancy natalie nathan neil nicola nicole
  nigel noah oliver olivia oscar owen patrick paul paula pete peter phil rachel rebecca richard rick
  robert roger ross ruth ryan samantha sandra sara sarah scott sean sharon simon sophia sophie steph
  stephanie stephen steve steven stuart susan thomas todd tony tracy tyler vicky victoria wayne wendy
  william`).flatMap((name) => [name, `${name}s`]);
